export const mileage = {
  mileage: {
    label: "Mileage",
    previous: "Previous mileage",
    previousShort: "Previous",
    now: "Now",
    difference: "Difference",
    from: "from {{previous}}",
    inDays_zero: "same day",
    inDays_one: "in 1 day",
    inDays_other: "in {{count}} days",
    none: "No previous reading",
    unavailable: "Previous mileage unavailable (offline)",
    asOfLastSync: "Previous mileage as of last sync, {{time}}",
    neverSynced: "Previous mileage from this phone alone, before its first sync",
    source: { ocr: "Read from the photo", manual: "Typed in", none: "Not recorded" },
    notANumber: "Enter the odometer's whole number, like 48500",
    tooLarge: "A mileage has at most seven digits",
    concern: {
      lower: "Lower than the previous mileage. Check it against the odometer.",
      large: "More than {{limit}} since the previous reading. Check it against the odometer.",
    },
    lowerTitle: "Lower than last time",
    lowerBody:
      "{{current}} is below the previous mileage of {{previous}}. The report will print a negative difference.",
    lowerConfirm: "Yes, it reads {{current}}",
  },
} as const;
