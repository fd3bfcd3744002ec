import { layOutPage } from "./pageLayout";

export const PRIVACY_PAGE = layOutPage({
  title: "Privacy",
  summary:
    "Onceover keeps what a rental team needs to show how a car looked. It carries no advertising and sells no data.",
  sections: {
    "What we collect": `<ul>
      <li><b>Your account.</b> Your e-mail address, the name you give, and the locations where you
        work.</li>
      <li><b>Your store.</b> The store and company names, address, phone number and logo that a
        manager enters.</li>
      <li><b>Inspections.</b> The car's MVA, photos, damage and notes, mileage, fuel, warning flags
        and the PDF report, with who started, finished and sent them, the phone's time and time
        zone, and how far off its clock was. If a manager voids a mileage, who did so and why.</li>
      <li><b>Agreement numbers.</b> An inspection can carry the number of its rental agreement. We
        ask for no renter's name or other details.</li>
      <li><b>Server logs.</b> The time, path and result of each request, and the account that made
        it. Your network address is used only to limit abuse.</li></ul>`,

    "What stays on your phone": `<p>The camera is used for barcodes and inspection photos, and the
      photo library only when you pick a logo. Barcodes and mileage are read on the phone itself,
      and a draft stays there until you finish it.</p>
      <p>The app never asks for your GPS location, contacts or microphone.</p>`,

    "The diagnostics log": `<p>The app keeps a short log of its latest errors, with no photos, notes,
      sign-in codes or session tokens.</p>
      <p>It leaves the phone only when you tap Share diagnostics and choose who gets it. With it go
      the app's and the system's versions, the phone's time, and how many drafts and inspections are
      waiting.</p>`,

    "Who can see it": `<ul>
      <li><b>Your team</b> sees its own location's inspections, and its managers' names and e-mail
        addresses. Managers see those of every member.</li>
      <li><b>Our staff</b> see store details and the manager's name and e-mail address, to approve
        and support a location. Their accounts cannot open inspections.</li>
      <li><b>Anyone you send a report to</b> sees all that it prints, including the agreement number,
        the inspectors' names and earlier photos of the car.</li>
      <li><b>Our hosting and e-mail providers</b> handle data only to run the service.</li></ul>`,

    "Google ML Kit": `<p>The app uses Google's ML Kit to read the odometer and, on Android,
      barcodes. Your pictures are not sent to Google. ML Kit does send Google device and usage
      metrics, such as the phone's model, the app's version, an identifier of the installation and
      how recognition performed.</p>`,

    "How long we keep it": `<ul>
      <li><b>Inspections</b> stay until a manager deletes them, which removes the photos, notes and
        report. A marker with the MVA, times and mileage remains, so that no phone sends the
        inspection again. Later reports of that car keep what they printed from it.</li>
      <li><b>The logo of a rejected request</b> is removed once the request is 30 days old.</li>
      <li><b>Sign-in codes</b> last 10 minutes, and <b>sessions</b> 90 days from their last use.
        Both are stored only as hashes. An address that asks for a code is noted for about a day,
        even if it has no account, with a hash of the network address that asked.</li>
      <li><b>Backups</b> can hold deleted data until they are replaced.</li></ul>`,

    "Your choices": `<p>In Profile you can change your name or delete your account. Deleting it
      removes your e-mail address, name, sessions and location requests. The reports that you made
      stay with their location, with your name as it was printed.</p>
      <p>To ask about your data, or for a copy of it, reply to any e-mail from Onceover.</p>`,
  },
});
