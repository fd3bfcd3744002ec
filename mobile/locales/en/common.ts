export const common = {
  app: { name: "Onceover", tagline: "Walk around. Have the proof." },
  action: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    continue: "Continue",
    delete: "Delete",
    dismiss: "Dismiss",
    done: "Done",
    edit: "Edit",
    save: "Save",
    sharePdf: "Share PDF",
    tryAgain: "Try again",
  },
  /** date-fns patterns. */
  format: {
    time: "h:mm a",
    day: "MMM d",
    dayWithYear: "MMM d, yyyy",
    longDay: "MMMM d",
    longDayWithYear: "MMMM d, yyyy",
    weekday: "EEEE, MMMM d",
  },
  kind: { checkout: "Check-out", checkin: "Check-in" },
  status: { completed: "Completed", uploaded: "Uploaded" },
  role: { employee: "Employee", manager: "Manager", operator: "Operator" },
  legal: { privacy: "Privacy", terms: "Terms" },
  state: { loading: "Loading…", offline: "No connection", failed: "That did not load" },
  leave: {
    title: "Leave without saving?",
    body: "What you typed here will be lost.",
    confirm: "Leave",
  },
  launch: {
    failedTitle: "Your saved work could not be opened",
    failedBody:
      "Nothing has been changed or deleted. Make sure the phone is unlocked, then try again.",
  },
  crash: {
    title: "Something went wrong",
    body: "That screen could not be shown. Your drafts and inspections are safe.",
    home: "Back to Home",
  },
  diagnostics: { share: "Share diagnostics", about: "Recent errors, with no photos or notes" },
  trial: {
    left_zero: "Trial ended",
    left_one: "Trial: 1 day left",
    left_other: "Trial: {{count}} days left",
    suspended: "Suspended",
  },
  block: {
    trialEnded:
      "The trial has ended, so new inspections cannot start. You can still view and share reports.",
    suspended:
      "This location is suspended, so new inspections cannot start. You can still view and share reports.",
    askManager: "Ask your manager, {{name}}.",
    askSupport: "To continue, ask Onceover at {{email}}.",
    askByReply: "To continue, ask Onceover: reply to any e-mail from us.",
  },
  failure: {
    offline: "The server cannot be reached. Check your signal and try again.",
    server: "The server is having trouble. Try again in a moment.",
    refused: "The server turned this down (error {{status}}).",
    diskFull:
      "This phone's storage is full. Free some space and try again. Your earlier work is safe.",
    needsUpdate: "Update the app to see this.",
    unexpected: "That did not work, and nothing was lost. Try again.",
    notAnImage: "{{step}}: that picture could not be read. Take it again.",
    photoFailed:
      "{{photo}}: that picture could not be read. Retake it, or open it in Review to try again or skip it.",
    logoNotAnImage: "That file is not a picture. Choose a PNG, JPEG or WebP image.",
    report: "The PDF could not be made. The inspection is saved; tap Share PDF to try again.",
    fileMissing: "The file is no longer on this phone.",
    notAMember: "You are no longer on this location's team. The draft stays on this phone.",
  },
} as const;
