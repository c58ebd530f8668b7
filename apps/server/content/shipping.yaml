# The countries that the shop delivers to.
# `postcode_pattern` must be valid in Python and JavaScript. It is matched against the upper-case
# postcode without whitespace, and its groups, joined by `postcode_separator`, are stored.
# `vat_percent` is the German rate until cross-border sales pass 10,000 EUR a year, and the
# destination country's rate after that.
countries:
  DE: { postcode_pattern: "^(?:DE?-?)?([0-9]{5})$", postcode_example: "10115", delivery_days: [2, 4], vat_percent: 19 }
  AT: { postcode_pattern: "^(?:AT?-?)?([0-9]{4})$", postcode_example: "1010", delivery_days: [3, 5], vat_percent: 19 }
  BE: { postcode_pattern: "^(?:BE?-?)?([0-9]{4})$", postcode_example: "1000", delivery_days: [3, 5], vat_percent: 19 }
  DK: { postcode_pattern: "^(?:DK-?)?([0-9]{4})$", postcode_example: "1050", delivery_days: [3, 6], vat_percent: 19 }
  FR: { postcode_pattern: "^(?:FR?-?)?([0-9]{5})$", postcode_example: "75001", delivery_days: [3, 6], vat_percent: 19 }
  IT: { postcode_pattern: "^(?:IT?-?)?([0-9]{5})$", postcode_example: "00184", delivery_days: [4, 7], vat_percent: 19 }
  LU: { postcode_pattern: "^(?:LU?-?)?([0-9]{4})$", postcode_example: "1009", delivery_days: [3, 5], vat_percent: 19 }
  NL: { postcode_pattern: "^(?:NL-?)?([0-9]{4})-?([A-Z]{2})$", postcode_example: "1012 AB", delivery_days: [3, 5], vat_percent: 19 }
  PL: { postcode_pattern: "^(?:PL-?)?([0-9]{2})-?([0-9]{3})$", postcode_separator: "-", postcode_example: "00-950", delivery_days: [3, 6], vat_percent: 19 }
