import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { File, Paths } from "expo-file-system";
import { files } from "@/device/files";
import { isDiskFull } from "@/services/errors";
import { temporaryFile } from "./support/phone";

const BYTES = new Uint8Array([1, 2, 3, 4]);

test("writing makes the folders on the way, and replaces what was there", async () => {
  await files.write("a/b/photo.jpg", new Uint8Array([9]));
  await files.write("a/b/photo.jpg", BYTES);
  expect(await files.read("a/b/photo.jpg")).toEqual(BYTES);
  expect(files.list("a")).toMatchObject([{ name: "b", bytes: 4 }]);
});

test("removing takes a file, a whole folder, or a path that is not there", async () => {
  await files.write("c/d/one.jpg", BYTES);
  await files.moveIn(temporaryFile(BYTES), "c/d/two.jpg");
  await files.remove("c/d/one.jpg");
  expect(files.list("c/d")).toMatchObject([{ name: "two.jpg" }]);
  await files.remove("c/d");
  await files.remove("c/d");
  expect(files.list("c")).toEqual([]);
});

describe("when a full disk cuts writes short without an error", () => {
  const { write } = File.prototype;
  let cutShort;
  afterEach(() => cutShort.mockRestore());

  test.each([
    ["write", () => files.write("kept.jpg", new Uint8Array([5, 6]))],
    ["moveIn", (uri) => files.moveIn(uri, "kept.jpg")],
  ])("%s says so, keeps the old file and leaves no piece behind", async (_name, replace) => {
    await files.write("kept.jpg", BYTES);
    const uri = temporaryFile("half a picture");
    const cached = Paths.cache.list().length;
    cutShort = jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
      write.call(this, bytes.slice(0, 1));
    });

    expect(await replace(uri).catch(isDiskFull)).toBe(true);
    expect(await files.read("kept.jpg")).toEqual(BYTES);
    expect(Paths.cache.list()).toHaveLength(cached);
  });
});
