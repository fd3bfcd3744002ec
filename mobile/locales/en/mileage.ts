export const mileage = {
  mileage: {
    label: "Mileage",
    previous: "Previous mileage",
    previousShort: "Previous",

    difference: "Difference",
    from: "from {{previous}}",
    inDays_zero: "same day",
    inDays_one: "in 1 day",
    inDays_other: "in {{count}} days",
    none: "No previous reading. This car's mileage has not been recorded here before.",
    unavailable: "Previous mileage unavailable (offline)",
    asOfLastSync: "Previous mileage as of last sync, {{time}}",
    neverSynced: "Previous mileage from this phone alone, before its first sync",
    revised: "Revised: the reading before this one has changed since the report was made",
    revisedToNone: "Revised: the reading before this one no longer counts",
    marks: {
      revised: "revised",
      asOfLastSync: "as of last sync, {{time}}",
      neverSynced: "before first sync",
    },
    origin: {
      checkout: "Counted from the check-out of {{when}}",
      checkout_agreement: "Counted from the check-out of {{when}}, agreement {{agreement}}",
      checkin: "Counted from the check-in of {{when}}",
      checkin_agreement: "Counted from the check-in of {{when}}, agreement {{agreement}}",
    },
    inspected: { checkout: "checked out", checkin: "checked in", unknown: "inspected" },
    inspectedSince: "This car was {{inspected}} {{time}}, after this inspection was started.",
    inspectedSinceAt:
      "This car was {{inspected}} at {{mileage}} on {{time}}, after this inspection was started.",
    twoInARow: {
      checkin: {
        confirmed: "No check-out was recorded here since the last check-in.",
        unconfirmed: "This phone knew of no check-out since the last check-in.",
      },
      checkout: {
        confirmed: "No check-in was recorded here since the last check-out.",
        unconfirmed: "This phone knew of no check-in since the last check-out.",
      },
    },
    anotherRental:
      "The check-out was for another rental, {{agreement}}, so the difference is not this rental's alone.",
    source: { ocr: "Read from the photo", manual: "Typed", none: "Not recorded" },
    notRecorded: "No mileage is recorded.",
    voided: "Voided",
    digits: "The odometer's digits",
    previousDigits: "The previous reading's digits",
    printed: "The report printed a previous mileage of {{previous}}.",
    printed_difference: "The report printed {{difference}} from {{previous}}.",
    printedNone: "The report printed no previous mileage.",
    contradicted: "The photo reads {{mileage}}. Use that?",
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
