import { crc32 } from "node:zlib";
import { companySchema, LIMITS } from "@onceover/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { invalid, onBothStorages, refusal } from "../suite";
import { formOf, ok, openStore, picture, STORE_DETAILS } from "../support";

/** A small 16-bit PNG whose header claims this size. */
async function pngClaiming(width, height, options) {
  const png = await picture().toColourspace("rgb16").png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

onBothStorages((server) => {
  async function company() {
    const { manager, companyId } = await openStore(server);
    const change = (body) => manager.patch(`/companies/${companyId}`, body);
    return {
      change,
      current: async () => (await ok(manager.get("/locations"))).items[0].company,
      async setLogo(image) {
        const { logoPath } = await ok(change(formOf({ logo: await image.toBuffer() })));
        return { logoPath, stored: sharp((await manager.get(logoPath)).bytes) };
      },
    };
  }

  test("a manager changes the details that reports print, and the rest stay", async () => {
    const { change, current } = await company();
    const name = "<b>O'Neil & Søn</b>";
    const changed = companySchema.parse(await ok(change({ companyName: name })));
    expect(changed).toMatchObject({ name, phone: STORE_DETAILS.phone });
    expect(await current()).toEqual(changed);
    expect((await ok(change({ name: "Summit Vans" }))).name).toBe("Summit Vans");
  });

  test.each([
    ["small", picture(64, 48).webp(), 64, 48],
    ["huge", picture(7000, 7000).jpeg(), 400, 400],
    ["interlaced", picture(2000, 1000).png({ progressive: true }), 800, 400],
    ["very wide", picture(8000, 200).png(), 800, 20],
    ["rotated", picture(300, 100).withMetadata({ orientation: 6 }).jpeg(), 100, 300],
  ])("a %s logo becomes an upright PNG of modest size", async (_kind, image, width, height) => {
    const { stored } = await (await company()).setLogo(image);
    expect(await stored.metadata()).toMatchObject({ format: "png", width, height });
  });

  test.each([
    [7000, 7000, { progressive: true }],
    [500_000, 100, {}],
  ])("a logo of %i by %i, %j, is refused before it is unpacked", async (width, height, options) => {
    const logo = await pngClaiming(width, height, options);
    expect(await (await company()).change(formOf({ logo }))).toMatchObject(
      refusal(413, "too_large"),
    );
  });

  test("a transparent logo stays transparent", async () => {
    const { stored } = await (await company()).setLogo(picture(64, 48, "transparent").png());
    expect((await stored.stats()).isOpaque).toBe(false);
  });

  test("a logo's path changes with the logo, and only then", async () => {
    const { change, setLogo } = await company();
    const first = await setLogo(picture().png());
    const { logoPath } = await setLogo(picture(10, 10).png());
    expect(logoPath).not.toBe(first.logoPath);
    expect(await ok(change({ phone: "619 555 0100" }))).toMatchObject({ logoPath });
    expect(await ok(change(formOf({ removeLogo: "true" })))).toMatchObject({ logoPath: null });
  });

  test("a logo that cannot be used changes nothing", async () => {
    const { change, current } = await company();
    const before = await current();
    const send = (logo) => change(formOf({ companyName: "Summit Vans", logo }));
    const png = await picture(600, 600).png().toBuffer();

    expect(await send(await picture().gif().toBuffer())).toMatchObject(invalid("logo"));
    expect(await send(png.subarray(0, png.length / 2))).toMatchObject(invalid("logo"));
    expect(await send(Buffer.concat([png], LIMITS.imageBytes + 1))).toMatchObject(
      refusal(413, "too_large"),
    );
    expect(await current()).toEqual(before);
  });
});
