#let data = json(bytes(sys.inputs.data))
#let labels = data.labels
#let primary = rgb("#14382C")
#let muted = rgb("#58655D")
#let border = 0.6pt + rgb("#E3E7DD")

#set document(title: labels.title + ": " + data.name)
#set text(font: "Hanken Grotesk", size: 10pt, lang: data.locale, fill: rgb("#15211B"))
#set page(
  paper: "a4",
  margin: (x: 20mm, top: 18mm, bottom: 24mm),
  footer: context grid(
    columns: (1fr, auto),
    column-gutter: 12mm,
    text(size: 8pt, fill: muted, labels.disclaimer),
    text(size: 8pt, fill: muted, counter(page).display("1 / 1", both: true)),
  ),
)
#show heading.where(level: 1): set text(size: 24pt, fill: primary)
#show heading.where(level: 2): set text(size: 13pt, fill: primary)
#show heading.where(level: 2): set block(above: 7mm, below: 3mm)
#set table(stroke: (x, y) => (bottom: border), inset: (x: 0pt, y: 5.5pt))

// The fonts have no glyphs for emoji and control characters.
#show regex("[\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\p{Regional_Indicator}\\x{FE0F}\\x{200D}[\\p{Cc}--\\s]]"): none
// Lets a word that is longer than its line wrap.
#show regex("\\S{40,}"): word => word.text.clusters().join(sym.zws)

#let picture(file, caption) = stack(
  spacing: 2mm,
  block(
    fill: rgb("#F0F2EA"), radius: 3mm, clip: true, width: 100%, height: 40mm,
    image(file, width: 100%, height: 100%, fit: "contain", alt: caption),
  ),
  text(size: 8.5pt, fill: muted, caption),
)

#grid(
  columns: (1fr, auto),
  align: horizon,
  text(size: 17pt, weight: "bold", fill: primary, "cranny"),
  text(fill: muted, labels.title + " · " + data.date),
)
#line(length: 100%, stroke: border)

= #data.name
#text(style: "italic", fill: muted, size: 11pt, data.scientific_name)

#data.summary

#grid(
  columns: (1fr,) * calc.max(3, data.photos.len() + 1),
  column-gutter: 3mm,
  ..data.photos.map(file => picture(file, labels.photo)),
  picture("plate.webp", labels.plate),
)

#table(
  columns: (42mm, 1fr),
  ..data.facts.map(((label, value)) => (text(fill: muted, label), value)).flatten(),
)

#if data.legal_notice != none {
  block(fill: rgb("#FDEFCB"), radius: 3mm, inset: 4mm, width: 100%, breakable: false)[
    #set text(fill: rgb("#7A5200"))
    #strong(data.legal_title) \
    #data.legal_notice
  ]
}

#if data.periods.len() > 0 [
  == #labels.counts
  #strong(data.verdict)
  #let peak = calc.max(0.001, ..data.periods.map(period => period.rate))
  #table(
    columns: (42mm, 24mm, 24mm, 1fr),
    align: horizon,
    table.header(
      ..(labels.date, labels.finds, labels.per_day, "").map(label => text(fill: muted, label)),
    ),
    ..data.periods.map(period => (
      period.date,
      str(period.count),
      period.formatted_rate,
      rect(width: 100% * period.rate / peak, height: 2.4mm, radius: 1.2mm, fill: rgb("#1F6B4A")),
    )).flatten(),
  )
]

== #labels.steps
#table(
  columns: (42mm, 1fr),
  ..data.steps.map(step => (
    if step.is_done { strong(step.status) } else { text(fill: muted, step.status) },
    block(breakable: false)[#strong(step.title) \ #text(fill: muted, step.detail)],
  )).flatten(),
)

== #labels.professional_help
#data.professional_help
