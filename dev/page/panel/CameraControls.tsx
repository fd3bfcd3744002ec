import { useStore } from "zustand";
import { devControls, type DevControls } from "../devControls";

export function CameraControls() {
  const { source, isCameraAllowed } = useStore(devControls);
  return (
    <>
      <label>
        Source
        <select
          value={source}
          onChange={({ target }) =>
            devControls.setState({ source: target.value as DevControls["source"] })
          }
        >
          <option value="sample">Sample car</option>
          <option value="webcam">Webcam</option>
          <option value="files">Picked files</option>
        </select>
      </label>
      {source === "sample" && <SampleCarFields />}
      {source === "files" && <PickedFiles />}
      <label>
        Access allowed
        <input
          type="checkbox"
          checked={isCameraAllowed}
          onChange={({ target }) => devControls.setState({ isCameraAllowed: target.checked })}
        />
      </label>
    </>
  );
}

function SampleCarFields() {
  const { barcode, odometer, hasDent } = useStore(devControls);
  return (
    <>
      <label>
        Barcode
        <input
          value={barcode}
          onChange={({ target }) => devControls.setState({ barcode: target.value })}
        />
      </label>
      <label>
        Odometer
        <input
          type="number"
          min={0}
          defaultValue={odometer}
          onChange={({ target }) => devControls.setState({ odometer: Number(target.value) })}
        />
      </label>
      <label>
        Dent in the passenger door
        <input
          type="checkbox"
          checked={hasDent}
          onChange={({ target }) => devControls.setState({ hasDent: target.checked })}
        />
      </label>
      <p>All are drawn on the car, and the app reads the numbers from the pixels.</p>
    </>
  );
}

function PickedFiles() {
  const { files, fileIndex } = useStore(devControls);
  return (
    <>
      <label>
        Images
        <input
          type="file"
          multiple
          onChange={({ target }) =>
            devControls.setState({ files: [...(target.files ?? [])], fileIndex: 0 })
          }
        />
      </label>
      <label>
        In view
        <select
          value={fileIndex}
          onChange={({ target }) => devControls.setState({ fileIndex: target.selectedIndex })}
        >
          {files.map(({ name }, index) => (
            <option key={index} value={index}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <p>Each scan or shot moves on to the next file.</p>
    </>
  );
}
