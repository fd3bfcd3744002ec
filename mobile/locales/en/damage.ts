export const damage = {
  damage: {
    scratch: "Scratch",
    dent: "Dent",
    crack: "Crack",
    chip: "Chip",
    other: "Other",
    new: "New",
    none: "No damage marked",
    marks: "Marks",
    pin: "Mark {{number}}: {{type}}",
    count_zero: "no marks",
    count_one: "1 mark",
    count_other: "{{count}} marks",
    ofWhichNew: "{{marks}}, {{count}} new",
  },
} as const;
