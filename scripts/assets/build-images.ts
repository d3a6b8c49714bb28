import { chromium } from "@playwright/test";

import { ARTWORK, PALETTES } from "@/constants/palette";

import { getLaunchOptions } from "../browser/chromium";

const BEAD_COUNT = 17;

/** Returns the mala mark as SVG. `scale` is its share of the canvas; `flatColor` makes a silhouette. */
function drawMark(scale: number, flatColor?: string): string {
  const beads = Array.from({ length: BEAD_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * (index + 1.2)) / (BEAD_COUNT + 1.4);
    return `<circle cx="${31 * Math.sin(angle)}" cy="${-31 * Math.cos(angle)}" r="5"/>`;
  });
  const tassel = [-6, -3, 0, 3, 6].map((x) => `M${x / 5} -41Q${x / 3} -47 ${x} ${-55 + Math.abs(x) / 4}`);
  const drawGradient = (id: string, highlight: string, shade: string): string =>
    `<radialGradient id="${id}" cx="36%" cy="30%" r="75%"><stop stop-color="${highlight}"/><stop offset="1" stop-color="${shade}"/></radialGradient>`;
  return `<svg viewBox="-50 -50 100 100" style="display:block">
    ${drawGradient("bead", ARTWORK.beadHighlight, ARTWORK.beadShade)}
    ${drawGradient("sumeru", ARTWORK.sumeruHighlight, ARTWORK.sumeruShade)}
    <g transform="scale(${scale}) translate(0 8)">
      <g fill="${flatColor ?? "url(#bead)"}">${beads.join("")}</g>
      <path d="${tassel.join("")}" stroke="${flatColor ?? ARTWORK.tassel}" stroke-width="1.7" stroke-linecap="round" fill="none"/>
      <circle cy="-40" r="2.5" fill="${flatColor ?? ARTWORK.glow}"/>
      <circle cy="-31" r="7.2" fill="${flatColor ?? "url(#sumeru)"}"/>
    </g></svg>`;
}

function drawWidgetPreview(): string {
  const { surface, text, secondary, tint } = PALETTES.light;
  return `<div style="box-sizing:border-box;height:100vh;padding:40px 48px;border-radius:72px;background:${surface};color:${text};font:39px Roboto,sans-serif;display:flex;flex-direction:column;justify-content:space-between">
    <div><b style="font-size:45px">Gayatri</b><div style="color:${secondary}">Thu, 7 Jan</div></div>
    <b style="font-size:96px">864</b><b style="color:${tint}">Tap to add 1</b></div>`;
}

const addBackground = (svg: string): string => `<div style="background:${ARTWORK.iconBackground}">${svg}</div>`;

const IMAGES = [
  { path: "assets/images/icon.png", size: 1024, html: addBackground(drawMark(0.82)) },
  // Android launchers crop an adaptive icon to its middle 61%.
  { path: "assets/images/adaptive-icon.png", size: 1024, html: drawMark(0.58) },
  { path: "assets/images/monochrome-icon.png", size: 1024, html: drawMark(0.58, "white") },
  { path: "assets/images/splash-icon.png", size: 768, html: drawMark(0.9) },
  { path: "assets/images/notification-icon.png", size: 96, html: drawMark(1, "white") },
  { path: "assets/images/widget-preview.png", size: 450, html: drawWidgetPreview() },
  { path: "dev/public/favicon.ico", size: 64, html: drawMark(1) },
];

async function buildImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { path, size, html } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${html}</body>`);
    await page.screenshot({ path, type: "png", omitBackground: true });
  }
  await browser.close();
}

void buildImages();
