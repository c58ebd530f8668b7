:root {
  color-scheme: light dark;
  --background: #f6f7f2;
  --surface: #ffffff;
  --border: #e3e7dd;
  --text: #15211b;
  --text-muted: #58655d;
  --primary: #14382c;
  --on-primary: #ffffff;
  --link: #1f6b4a;
  --success: #17602f;
  --danger: #b93a22;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1512;
    --surface: #17211c;
    --border: #2a3830;
    --text: #edf2ec;
    --text-muted: #a3b1a7;
    --primary: #cdee6e;
    --on-primary: #14382c;
    --link: #8fd6ae;
    --success: #9be3ac;
    --danger: #ff9580;
  }
}
