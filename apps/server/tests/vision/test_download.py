import hashlib
import threading

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from cranny.vision.backbone import BACKBONE_NAME
from cranny.vision.download import BackboneDownloadError, download_backbone, is_backbone_valid

FILES = {"first_w.npy": b"first tensor", "second_w.npy": b"second tensor"}


class Mirror:
    """Serves `files` on a loopback port."""

    def __init__(self):
        self.files = dict(FILES)
        self.requested_names = []
        self._server = make_server("127.0.0.1", 0, Request.application(self._handle_request))
        self.url = f"http://127.0.0.1:{self._server.port}/"
        threading.Thread(target=self._server.serve_forever, args=(0.01,), daemon=True).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()

    def _handle_request(self, request):
        name = request.path.lstrip("/")
        self.requested_names.append(name)
        return Response(self.files[name]) if name in self.files else Response(status=404)


@pytest.fixture
def mirror():
    mirror = Mirror()
    yield mirror
    mirror.stop()


@pytest.fixture
def run_download(tmp_path, mirror):
    checksums_path = tmp_path / "checksums.txt"
    checksums_path.write_text(
        "\n".join(f"{name} {hashlib.sha256(data).hexdigest()}" for name, data in FILES.items())
    )
    return lambda: download_backbone(tmp_path, mirror.url, checksums_path)


@pytest.fixture
def run_command(app, mirror, tmp_path, monkeypatch):
    settings = app.extensions["settings"].model_copy(update={"model_directory": tmp_path})
    monkeypatch.setitem(app.extensions, "settings", settings)
    return lambda: app.test_cli_runner().invoke(
        args=["models", "download", "--base-url", mirror.url]
    )


def read_stored_files(model_directory):
    return {path.name: path.read_bytes() for path in (model_directory / BACKBONE_NAME).iterdir()}


def test_downloads_every_file(run_download, tmp_path):
    assert run_download() == 2
    assert read_stored_files(tmp_path) == FILES


def test_reports_progress(run_download, capsys):
    run_download()

    assert "2/2" in capsys.readouterr().err


def test_valid_files_need_no_request(run_download, mirror):
    run_download()
    mirror.requested_names.clear()

    assert run_download() == 0
    assert mirror.requested_names == []


def test_replaces_only_the_damaged_file(run_download, tmp_path):
    run_download()
    (tmp_path / BACKBONE_NAME / "second_w.npy").write_bytes(b"damaged")

    assert run_download() == 1
    assert read_stored_files(tmp_path) == FILES


def test_file_with_wrong_checksum_is_not_stored(run_download, mirror, tmp_path):
    mirror.files["first_w.npy"] = b"altered"

    with pytest.raises(BackboneDownloadError, match="wrong SHA-256"):
        run_download()

    assert read_stored_files(tmp_path) == {}


def test_stops_at_the_first_missing_file(run_download, mirror):
    mirror.files.clear()

    with pytest.raises(BackboneDownloadError, match="404"):
        run_download()

    assert mirror.requested_names == ["first_w.npy"]


def test_unreachable_server_is_named(run_download, mirror):
    mirror.stop()

    with pytest.raises(BackboneDownloadError, match=f"{mirror.url}.* is unreachable"):
        run_download()


def test_command_installs_the_real_backbone(run_command, mirror, model_directory, tmp_path):
    mirror.files = read_stored_files(model_directory)

    result = run_command()

    assert result.exit_code == 0
    assert is_backbone_valid(tmp_path)


def test_command_reports_a_failure_without_a_traceback(run_command):
    result = run_command()

    assert result.exit_code == 1
    assert "Error: cannot download the photo model: 404" in result.stderr
