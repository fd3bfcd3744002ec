import { STEPS, type StepId } from "@onceover/core";

// The English words stand in the list of steps, so that adding a step is one edit.
const ofEachStep = (field: "name" | "prompt") =>
  Object.fromEntries(STEPS.map((step) => [step.id, step[field]])) as Record<StepId, string>;

export const capture = {
  step: {
    names: { ...ofEachStep("name"), extra: "Extra photo", close_up: "Close-up" },
    prompts: { ...ofEachStep("prompt"), extra: "Show what the steps miss" },
    taken: "Photographed",
    skipped: "Skipped",
    open: "Not taken yet",
    photographed: "{{taken}} of {{all}} photographed",
  },
  camera: {
    shutter: "Take photo",
    torch: "Torch",
    deniedTitle: "Camera access is off",
    deniedBody:
      "Onceover needs the camera to scan barcodes and photograph cars. Allow it in Settings.",
    openSettings: "Open Settings",
    failedTitle: "The camera did not start",
    failedBody: "Close any other app that uses it, then try again.",
    shotFailed: "The camera did not take that photo. Try again.",
  },
  capture: {
    allSteps: "All steps",
    skip: "Skip",
    keep: "Keep",
    lastTime: "Last time",
    markDamage: "Mark damage: {{step}}",
    retake: "Retake",
    retakeStep: "Retake {{step}}",
    retakeTitle: "Retake this photo?",
    retakeBody_one: "Its damage mark will be removed when you take the new photo.",
    retakeBody_other: "Its {{count}} damage marks will be removed when you take the new photo.",
    retakeConfirm: "Retake photo",
  },
  quality: {
    dark: "Too dark",
    blurred: "Blurred",
    darkHint: "{{step}} looks too dark",
    blurredHint: "{{step}} looks blurred",
    dismiss: "Keep the photo",
  },
  photos: {
    previous: "Previous photo",
    next: "Next photo",
    position: "Photo {{number}} of {{count}}",
    pin: "Damage {{number}}: {{type}}",
    earlierPin: "Earlier damage: {{type}}",
    hidePins: "Hide pins",
    showPins: "Show pins",
    missing: {
      offline: {
        short: "No signal",
        sentence: "This photo is not on this phone. It will appear once there is a signal.",
      },
      notUploaded: {
        short: "Not sent yet",
        sentence: "This photo has not been uploaded yet. It will appear once it arrives.",
      },
      notTaken: { short: "Not taken", sentence: "This step was not photographed last time." },
      deleted: { short: "Deleted", sentence: "This photo was deleted with its inspection." },
      failed: { short: "Did not load", sentence: "This photo could not be loaded." },
    },
  },
  marker: {
    hint: "Tap to mark damage",
    mark: "Mark {{number}}",
    type: "Type of damage",
    noType: "No type yet",
    note: "Note",
    notePlaceholder: "Add a note",
    retakeCloseUp: "Retake close-up",
    isNew: "New since last inspection",
    delete: "Delete mark",
    deleteTitle: "Delete mark {{number}}?",
    deleteBody: "Its note and close-up go with it.",
    full: "An inspection can have at most {{most}} marks.",
  },
  extras: {
    title: "Extra photos",
    count: "{{taken}} of {{most}}",
    lead: "Add what the steps miss: the roof, wheels, glass or keys.",
    full: "All {{most}} extra photos are taken. Delete one to add another.",
    add: "Add a photo",
    delete: "Delete extra photo {{number}}",
    deleteTitle: "Delete this photo?",
    deleteBody: "Any damage marks on it go with it.",
    deleteConfirm: "Delete photo",
  },
} as const;
