export const DIALS = ["0", "20", "40", "60", "80100", "120140", "MPH", "1", "2", "3", "x1000 RPM"];

/** Made-up instrument clusters, in the words of cars that American fleets rent out. */
export const CLUSTERS = [
  { name: "a sedan", mileage: 48213, lines: ["48213 mi", "Range 312 mi", "Trip A 1204.6"] },
  { name: "a new car", mileage: 7, lines: ["ODO 7 mi", "312 mi", "Trip A 6.9", "72°F"] },
  { name: "a car off the truck", mileage: 0, lines: ["ODO 0 mi", "Range 38 mi", "12:45"] },
  { name: "a nearly new car", mileage: 1204, lines: ["Trip B 1,198.3 mi", "1,204 mi", "418 mi"] },
  {
    name: "a pickup",
    mileage: 1876,
    lines: ["312 miles to E", "001876.4 mi", "NW 68°F", "PRND21"],
  },
  {
    name: "an electric car",
    mileage: 9340,
    lines: ["82%", "241 mi", "3.9 mi/kWh", "Odometer: 9,340 miles"],
  },
  { name: "a tire page", mileage: 8213, lines: ["35 35", "PSI", "36 34", "8213 mi"] },
  { name: "a service page", mileage: 3213, lines: ["Oil change due in", "10,000 mi", "3213 mi"] },
  { name: "a radio page", mileage: 2750, lines: ["AM 1010", "Mar 8, 2026", "10:42 AM 2750 mi"] },
  {
    name: "a trip page",
    mileage: 61030,
    lines: ["Trip B 12345.6 mi", "Avg 31.4 MPG", "2:14", "61030 mi"],
  },
  { name: "a one-line display", mileage: 8213, lines: ["72°F D3 8213 mi Range 312 mi"] },
  { name: "stacked captions", mileage: 15, lines: ["Range", "402 mi", "ODO", "15 mi"] },
  { name: "a segment display", mileage: 42117, lines: ["0D0 42 1 17", "TRIP A 204.6"] },
];
