import { randomUUID } from "node:crypto";
import { inspectionSchema, LIMITS } from "@onceover/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { largePdf } from "../disk";
import { invalid, onBothStorages, refusal, statusesOf } from "../suite";
import {
  buildInspection,
  fetchFile,
  formOf,
  newPdf,
  ok,
  openStore,
  picture,
  sendFile,
  sha256,
} from "../support";

const padded = (bytes, size) => Buffer.concat([bytes], size);

onBothStorages((server) => {
  /** An inspection whose record has arrived, and none of its files. */
  async function awaitingFiles(jpegs?: Buffer[]) {
    const store = await openStore(server);
    const { manager } = store;
    const { record, ...files } = await buildInspection(store, {}, jpegs);
    await ok(manager.post("/inspections", record));
    return {
      ...files,
      record,
      manager,
      send: (file) => sendFile(manager, record, file),
      download: (file, query = "") => fetchFile(manager, record, file, query),
    };
  }

  test("an inspection is uploaded once its last file arrives, in any order", async () => {
    const { photos, report, send } = await awaitingFiles();
    expect((await send(photos[1])).body).toEqual({
      id: photos[1].photoId,
      sha256: sha256(photos[1].file),
      status: "completed",
    });
    expect((await send(report)).body.status).toBe("completed");
    expect((await send(photos[0])).body.status).toBe("uploaded");
  });

  test("each file comes back byte for byte from the path that the inspection gives", async () => {
    const { record, manager, photos, report, send, download } = await awaitingFiles();
    await ok(send(photos[0]));
    await ok(send(report));
    const stored = inspectionSchema.parse(await ok(manager.get(`/inspections/${record.id}`)));

    const photo = await manager.get(stored.photos[0].remotePath);
    expect(photo.bytes).toEqual(photos[0].file);
    expect(photo.headers.get("Content-Type")).toBe("image/jpeg");

    const pdf = await manager.get(stored.pdfPath);
    expect(pdf.bytes).toEqual(report.file);
    expect(pdf.headers.get("Content-Type")).toBe("application/pdf");
    expect(pdf.headers.get("Content-Disposition")).toContain("A12345_checkout_2026-03-08_1430.pdf");

    expect(stored.photos[1].remotePath).toBeNull();
    expect(await download(photos[1])).toMatchObject(refusal(404, "not_found"));
  });

  test("the same file again is confirmed again, also when both arrive at once", async () => {
    const { photos, send } = await awaitingFiles();
    const [first, second] = await Promise.all([ok(send(photos[0])), ok(send(photos[0]))]);
    expect(second).toEqual(first);
    expect(await ok(send(photos[0]))).toEqual(first);
  });

  test("a photo must match the record's hash, and a report the hash sent with it", async () => {
    const { photos, report, send, download } = await awaitingFiles();
    const mismatch = refusal(409, "file_mismatch");
    expect(await send({ ...photos[0], file: photos[1].file })).toMatchObject(mismatch);
    expect(await send({ ...report, sha256: sha256("other bytes") })).toMatchObject(mismatch);
    expect(statusesOf([await download(photos[0]), await download(report)])).toEqual([404, 404]);
    expect((await send({ ...report, sha256: sha256(report.file) })).status).toBe(200);
  });

  test("the first report stays, whether another comes with it or after it", async () => {
    const { report, send, download } = await awaitingFiles();
    const answers = await Promise.all([send(report), send({ ...report, file: newPdf() })]);
    answers.push(await send({ ...report, file: newPdf() }));
    expect(statusesOf(answers)).toEqual([200, 409, 409]);
    const confirmed = answers.find(({ status }) => status === 200);
    expect(sha256((await download(report)).bytes)).toBe(confirmed.body.sha256);
  });

  test("a file must be one that the record lists", async () => {
    const { record, manager, photos, report, send } = await awaitingFiles();
    const skipped = record.photos[5];
    expect(await send({ ...photos[0], photoId: randomUUID() })).toMatchObject(invalid("photoId"));
    expect(await send({ ...photos[0], photoId: skipped.id })).toMatchObject(invalid("photoId"));
    expect(await send({ ...report, photoId: photos[0].photoId })).toMatchObject(invalid("step"));
    const empty = formOf({ photoId: record.id, step: "report" });
    expect(await manager.post(`/inspections/${record.id}/files`, empty)).toMatchObject(
      invalid("file"),
    );
  });

  test("a form that breaks off, or holds two files, is refused", async () => {
    const { record, manager, report } = await awaitingFiles();
    const path = `/inspections/${record.id}/files`;
    const form = formOf(report);
    const encoded = new Response(form);
    const brokenOff = (await encoded.text()).replace(/%%EOF.*/s, "");
    const headers = { "Content-Type": encoded.headers.get("Content-Type") };
    expect(await manager.post(path, brokenOff, headers)).toMatchObject(invalid(""));

    form.append("file", new Blob([newPdf()]));
    expect(await manager.post(path, form)).toMatchObject(invalid(""));
  });

  test("files are judged by their content", async () => {
    const notJpegs = [await picture().png().toBuffer(), Buffer.from([0xff, 0xd8, 0xff, 0, 1, 2])];
    const { photos, report, send } = await awaitingFiles(notJpegs);
    const notPdfs = ["<html>", ""].map((text) => ({ ...report, file: Buffer.from(text) }));
    for (const file of [...photos, ...notPdfs])
      expect(await send(file)).toMatchObject(invalid("file"));
  });

  test("a photo may have 10 MB and 50 megapixels, and a report 25 MB", async () => {
    const jpeg = await picture().jpeg().toBuffer();
    const { photos, report, send } = await awaitingFiles([
      padded(jpeg, LIMITS.imageBytes),
      padded(jpeg, LIMITS.imageBytes + 1),
      await picture(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
    ]);
    const reportOf = (size) => ({ ...report, file: largePdf(report.file, size) });
    const tooLarge = refusal(413, "too_large");
    expect((await send(photos[0])).status).toBe(200);
    expect(await send(photos[1])).toMatchObject(tooLarge);
    expect(await send(photos[2])).toMatchObject(tooLarge);
    expect(await send(reportOf(LIMITS.pdfBytes + 1))).toMatchObject(tooLarge);
    expect(await send(reportOf(LIMITS.pdfBytes * 1.2))).toMatchObject(tooLarge);
    expect((await send(reportOf(LIMITS.pdfBytes))).status).toBe(200);
  });

  test("a thumbnail is small and upright, and the same each time", async () => {
    const sideways = await picture(2000, 1500).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { photos, send, download } = await awaitingFiles([sideways]);
    await ok(send(photos[0]));
    const { bytes } = await download(photos[0], "?size=thumb");
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: "jpeg",
      width: 360,
      height: 480,
    });
    expect((await download(photos[0], "?size=thumb")).bytes).toEqual(bytes);
  });
});
