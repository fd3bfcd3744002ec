export const report = {
  report: {
    title: "Vehicle inspection report",
    time: "Date and time",
    location: "Location",
    inspector: "Inspector",
    photos: "Photos",
    skippedSteps: "Skipped: {{steps}}",
    lowTire: "Low tire pressure",
    yes: "Yes",
    no: "No",
    damage: "Damage",
    columns: { pin: "Pin", type: "Type", where: "Where", note: "Note", closeUp: "Close-up" },
    closeUpOf: "Close-up of pin {{number}} · {{type}}",
    footer: "{{title}} · Report {{id}} · Onceover",
    page: "Page {{page}} of {{pages}}",
  },
} as const;
