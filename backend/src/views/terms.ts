import { LIMITS } from "@onceover/core";
import { layOutPage } from "./pageLayout";

export const TERMS_PAGE = layOutPage({
  title: "Terms",
  summary:
    "Onceover is a work tool for car rental teams. By signing in, you accept these terms for yourself and your store.",
  sections: {
    "Your account": `<p>Use an e-mail address that is yours, and the name that your reports should
      carry. Keep sign-in codes to yourself: you are responsible for what is done under your account.</p>`,

    "Locations and teams": `<p>A manager may register only a store that they are entitled to
      represent, and we review each request. A location has up to ${LIMITS.seats} members, the
      manager included. Its manager decides who they are, and can delete its inspections.</p>`,

    "Trials and suspension": `<p>Each location starts with a trial, whose end the app shows. Nothing
      is sold in the app. We may suspend a location that breaks these terms or has no manager.</p>
      <p>After a trial or during a suspension, no new inspection can start. You can still finish
      those already begun, and view and share every report.</p>`,

    "Your photos and reports": `<p>They belong to your company. You allow us to store them and show
      them to your team, and we use them for nothing else.</p><ul>
      <li>Record each car truthfully. A finished inspection cannot be edited, though a manager can
        void a mistyped mileage.</li>
      <li>Keep people and their belongings out of photos where you can.</li>
      <li>Upload nothing unlawful, and no logo that you have no right to use.</li>
      <li>Do not disrupt the service or try to reach another location's data.</li></ul>`,

    "What a report shows": `<p>A report holds what the inspector photographed and entered, at the
      time on their phone. The app can misread an odometer, so <b>check the mileage before you
      finish</b>. Whether to charge a customer is your company's decision.</p>`,

    "Availability and liability": `<p>Until an inspection shows as uploaded, part of it exists only
      on the phone, and is lost if the app is removed. Keep your own copy of any report that you are
      required to retain.</p>
      <p>The service is provided “as is.” As far as the law allows, we are not liable for lost
      profit or for the outcome of a dispute.</p>`,

    "Leaving, changes and questions": `<p>You can delete your account in Profile at any time. If
      these terms change, the new ones appear on this page. For questions, reply to any e-mail from
      Onceover.</p>`,
  },
});
