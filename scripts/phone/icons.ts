// Draws the app's icons into both native projects.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { inMobile } from './paths.ts';

const BLUE = '#2451d6';
/** A printer under two radio waves, as strokes on a grid of 24. */
const MARK =
  'M7,19H5a2,2 0,0 1,-2 -2v-4a2,2 0,0 1,2 -2h14a2,2 0,0 1,2 2v4a2,2 0,0 1,-2 2h-2M7,15.5h10V22H7zM9.2,7.6a4,4 0,0 1,5.6 0M6.4,4.6a8,8 0,0 1,11.2 0';
const ANDROID = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const picture = (corner: number) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-6 -6 36 36">
  <rect x="-6" y="-6" width="36" height="36" rx="${corner}" fill="${BLUE}"/>
  <path d="${MARK}" fill="none" stroke="#fff" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`),
  );

const vector = (size: number, grid: number) => `<vector ${ANDROID}
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${grid}" android:viewportHeight="${grid}">
    <group android:translateX="${(grid - 24) / 2}" android:translateY="${(grid - 24) / 2}">
        <path android:pathData="${MARK}"
            android:strokeColor="#ffffff" android:strokeWidth="1.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;

const res = 'android/app/src/main/res';
const icons = {
  // The App Store refuses an icon with an alpha channel.
  'ios/WirelessPrinting/Images.xcassets/AppIcon.appiconset/icon.png': await picture(0)
    .removeAlpha()
    .png()
    .toBuffer(),
  [`${res}/mipmap-xxxhdpi/ic_launcher.png`]: await picture(8).resize(192).png().toBuffer(),
  [`${res}/drawable/ic_launcher_foreground.xml`]: vector(108, 54),
  [`${res}/drawable/ic_notification.xml`]: vector(24, 24),
  [`${res}/values/icon.xml`]: `<resources>\n    <color name="icon">${BLUE}</color>\n</resources>\n`,
  [`${res}/mipmap-anydpi-v26/ic_launcher.xml`]: `<adaptive-icon ${ANDROID}>
    <background android:drawable="@color/icon" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`,
};

for (const [path, content] of Object.entries(icons)) {
  await mkdir(dirname(inMobile(path)), { recursive: true });
  await writeFile(inMobile(path), content);
}
