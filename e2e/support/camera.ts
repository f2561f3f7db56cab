import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { PNG } from 'pngjs';

const [WIDTH, HEIGHT] = [640, 480];
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;

/** Chromium's fake camera plays a one-frame video file over and over; this draws in that frame. */
export class FakeCamera {
  constructor(readonly file: string) {
    writeFileSync(file, Buffer.concat([Buffer.from(HEADER), Buffer.alloc(WIDTH * HEIGHT * 1.5, 128)]));
  }

  get launchArgs() {
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${this.file}`];
  }

  /** Holds a PNG picture in front of the lens, or nothing. */
  show(picture?: Buffer) {
    const brightness = Buffer.alloc(WIDTH * HEIGHT, 200);
    if (picture) {
      const { width, height, data } = PNG.sync.read(picture);
      const corner = ((HEIGHT - height) >> 1) * WIDTH + ((WIDTH - width) >> 1);
      for (let y = 0; y < height; y++)
        for (let x = 0; x < width; x++) brightness[corner + y * WIDTH + x] = data[(y * width + x) * 4];
    }
    // In place, since Chromium may have the file open.
    const file = openSync(this.file, 'r+');
    writeSync(file, brightness, 0, brightness.length, HEADER.length);
    closeSync(file);
  }
}
