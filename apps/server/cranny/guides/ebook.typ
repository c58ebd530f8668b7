#let data = json(bytes(sys.inputs.data))
#let labels = (
  en: (
    contents: "Contents",
    notice: "This guide was written by an AI model and has not been reviewed by an expert. It does not replace medical, veterinary or legal advice. In an emergency, call 112 (911 in North America).",
  ),
  de: (
    contents: "Inhalt",
    notice: "Dieser Ratgeber wurde von einem KI-Modell geschrieben und nicht fachlich geprüft. Er ersetzt keinen ärztlichen, tierärztlichen oder rechtlichen Rat. Rufen Sie im Notfall die 112 an.",
  ),
).at(data.locale)

#let primary = rgb("#14382C")
#let accent = rgb("#CDEE6E")
#let link-color = rgb("#1F6B4A")
#let muted = rgb("#58655D")
#let surface = rgb("#F0F2EA")
#let border = 0.6pt + rgb("#D5DBCD")

// Without a date, the same source always gives the same bytes.
#set document(title: data.title, author: "Cranny", date: none)
#set text(font: "Hanken Grotesk", size: 11pt, lang: data.locale, fill: rgb("#15211B"))
#set par(leading: 0.62em, spacing: 1.2em)
#set page(paper: "a5", margin: (x: 14mm, top: 15mm, bottom: 18mm))
#set list(marker: text(fill: link-color, "•"), spacing: 0.85em, body-indent: 2.5mm)
#set enum(
  numbering: number => text(fill: link-color, weight: "bold", str(number)),
  spacing: 0.85em,
  body-indent: 3mm,
)
// Keeps a number on the same line as its unit.
#show regex("\\d (°C|mm|cm|€)|§ \\d"): quantity => quantity.text.replace(" ", sym.space.nobreak)
#show heading: set text(fill: primary)
#show heading.where(level: 2): set text(size: 12.5pt)
#show heading.where(level: 2): set block(above: 6mm, below: 3mm)

#let render-chapter-heading(number, title) = grid(
  columns: (auto, 1fr),
  column-gutter: 3.5mm,
  align: horizon,
  circle(radius: 4.6mm, fill: accent, inset: 0pt, align(center + horizon, text(13pt, number))),
  text(19pt, title),
)

#let render-plate(node) = image(
  data.plates.at(node.attributes.src) + ".webp",
  alt: node.text,
  width: 100%,
  height: 100%,
  fit: "contain",
)

#let render-figures(images) = block(above: 5mm, below: 5mm, grid(
  columns: (1fr,) * calc.min(images.len(), 3),
  column-gutter: 3mm,
  row-gutter: 4mm,
  ..images.map(node => grid.cell(breakable: false, stack(
    spacing: 2mm,
    block(fill: surface, radius: 3mm, inset: 2mm, width: 100%, height: 36mm, render-plate(node)),
    par(leading: 0.45em, text(size: 8.5pt, fill: muted, node.text)),
  ))),
))

#let render-checklist(items) = {
  let checkbox = rect(width: 3.4mm, height: 3.4mm, radius: 0.8mm, stroke: 0.9pt + link-color)
  block(fill: surface, radius: 3mm, inset: 4mm, width: 100%, grid(
    columns: (auto, 1fr),
    column-gutter: 3mm,
    row-gutter: 3.2mm,
    ..items.map(item => (move(dy: -0.4mm, checkbox), item)).flatten(),
  ))
}

#let render-table(header, rows) = block(above: 4.5mm, below: 5mm, {
  set text(size: 9pt, hyphenate: true)
  set par(leading: 0.5em)
  show table.cell.where(y: 0): set text(fill: white, weight: "bold")
  table(
    columns: (1fr,) * header.len(),
    stroke: (x, y) => (bottom: border),
    fill: (x, y) => if y == 0 { primary },
    inset: (x: 2mm, y: 2.3mm),
    table.header(..header),
    ..rows.flatten(),
  )
})

#let render-note(body) = block(
  fill: rgb("#FDEFCB"),
  radius: 3mm,
  inset: 4mm,
  width: 100%,
  text(size: 9.8pt, fill: rgb("#5C3E00"), body),
)

#let render(node) = {
  let kind = node.type
  if kind == "figures" { return render-figures(node.children) }
  if kind == "table" {
    let rows = node.children.map(section => section.children).flatten()
    let (header, ..body) = rows.map(row => row.children.map(render))
    return render-table(header, body)
  }
  let children = node.children.map(render)
  let body = children.join(default: [])
  if kind == "text" { text(node.text) }
  else if kind == "softbreak" { " " }
  else if kind == "hardbreak" { linebreak() }
  else if kind == "paragraph" { par(body) }
  else if kind == "strong" { strong(body) }
  else if kind == "em" { emph(body) }
  else if kind == "code_inline" { raw(node.text) }
  else if kind in ("fence", "code_block") { raw(node.text, block: true) }
  else if kind == "hr" { line(length: 100%, stroke: border) }
  else if kind == "image" { box(width: 8mm, height: 8mm, render-plate(node)) }
  else if kind == "heading" { heading(level: if node.starts_chapter { 1 } else { 2 }, body) }
  else if kind == "blockquote" { render-note(body) }
  else if kind == "ordered_list" { enum(start: node.attributes.at("start", default: 1), ..children) }
  else if kind == "bullet_list" and node.markup == "+" { render-checklist(children) }
  else if kind == "bullet_list" { list(..children) }
  // A link to a screen of the app has no target in a PDF viewer, so only its text remains.
  else if kind == "link" and not node.attributes.href.starts-with("/") {
    link(node.attributes.href, text(fill: link-color, body))
  } else { body }
}

#page(margin: 0pt, background: image(data.cover + ".webp", width: 100%, height: 100%), {
  block(fill: primary, width: 100%, height: 74mm, inset: (x: 14mm, y: 12mm), {
    text(size: 12pt, weight: "bold", fill: accent, tracking: 1.5pt, "CRANNY")
    v(1fr)
    par(leading: 1em, text(size: 36pt, weight: "bold", fill: white, data.title))
  })
})

#page({
  text(size: 19pt, weight: "bold", fill: primary, labels.contents)
  par(text(fill: muted, data.summary))
  v(6mm)
  show outline.entry: entry => link(entry.element.location(), block(
    stroke: (bottom: border),
    inset: (y: 4.6mm),
    spacing: 0pt,
    grid(
      columns: (8mm, 1fr, auto),
      text(fill: link-color, weight: "bold", entry.prefix()),
      text(weight: "medium", entry.body()),
      text(fill: muted, entry.page()),
    ),
  ))
  outline(title: none, depth: 1)
  align(bottom, text(size: 8pt, fill: muted)[#labels.notice \ Cranny, #data.year])
})

#set page(footer: context text(size: 8pt, fill: muted)[
  #data.title #h(1fr) #counter(page).display()
])
#show heading.where(level: 1): set heading(numbering: "1")
#show heading.where(level: 1): chapter => {
  pagebreak(weak: true)
  block(below: 5mm, render-chapter-heading(counter(heading).display("1"), chapter.body))
}

#render(data.body)
