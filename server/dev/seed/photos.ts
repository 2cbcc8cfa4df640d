import sharp from "sharp";
import type { Company } from "./companies";
import { getCyclicItem } from "./get-cyclic-item";

const CAB_COLOURS = ["#F2F3F5", "#D9372B", "#F5B81C", "#2563B8", "#1F8A5B"];
const SCENES = {
  day: { sky: "#BFDDF2", skyline: "#9DB9CE", road: "#565B63" },
  dusk: { sky: "#F0B987", skyline: "#A9837A", road: "#3A3D45" },
};

async function renderPhoto(content: string): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" font-family="sans-serif">${content}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
  return new File([new Uint8Array(jpeg)], "photo.jpg");
}

function drawWheel(x: number): string {
  return `<circle cx="${x}" cy="432" r="46" fill="#17191C"/><circle cx="${x}" cy="432" r="24" fill="#C4C8CE"/><circle cx="${x}" cy="432" r="8" fill="#5F6672"/>`;
}

export function drawTruckPhoto(company: Company, scene: keyof typeof SCENES): Promise<File> {
  const { sky, skyline, road } = SCENES[scene];
  const cabColour = getCyclicItem(CAB_COLOURS, company.variant);
  const equipment =
    company.truckType === "flatbed"
      ? `<path d="M60 352l24-22h420v-92h16v114z" fill="#C4C8CE"/>`
      : `<path d="M430 320L150 206" stroke="#FF6A00" stroke-width="26" stroke-linecap="round"/>
         <path d="M146 212v62a14 14 0 1 1-14 14" fill="none" stroke="#17191C" stroke-width="6"/>
         <rect x="180" y="300" width="340" height="52" rx="6" fill="${cabColour}"/>`;
  return renderPhoto(`
    <rect width="800" height="600" fill="${sky}"/>
    <path d="M0 420V250h70v-70h80v110h60V140h90v120h80v-60h70v90h90V160h80v80h70v-50h110v230z" fill="${skyline}"/>
    <rect y="410" width="800" height="190" fill="${road}"/>
    <path d="M0 545h800" stroke="#E9E4D0" stroke-width="8" stroke-dasharray="80 56"/>
    <ellipse cx="400" cy="478" rx="340" ry="14" opacity=".3"/>
    ${equipment}
    <rect x="90" y="352" width="450" height="66" fill="#2A2E33"/>
    <text x="315" y="377" font-size="20" font-weight="bold" text-anchor="middle" fill="#FFFFFF">${company.legalName}</text>
    <rect x="566" y="214" width="72" height="18" rx="7" fill="#FF6A00"/>
    <path d="M530 424V246q0-16 16-16h116q16 0 22 14l40 88v92z" fill="${cabColour}"/>
    <path d="M578 252h86l32 72H578z" fill="#27384A"/>
    <rect x="708" y="356" width="16" height="24" fill="#FFE9A8"/>
    <rect x="680" y="402" width="54" height="26" rx="6" fill="#2A2E33"/>
    ${drawWheel(210)}${drawWheel(622)}`);
}

/** A card on a desk, marked as a sample. It imitates no official layout. */
export function drawDocumentPhoto(title: string, fields: Record<string, string>): Promise<File> {
  const rows = Object.entries(fields).map(
    ([label, value], index) => `
      <text x="110" y="${222 + index * 76}" font-size="17" fill="#4B6353">${label}</text>
      <text x="110" y="${254 + index * 76}" font-size="27" font-weight="bold" fill="#15241A">${value}</text>`,
  );
  return renderPhoto(`
    <rect width="800" height="600" fill="#6B5443"/>
    <g transform="rotate(-2 400 300)">
      <rect x="76" y="108" width="660" height="400" rx="18" opacity=".3"/>
      <rect x="70" y="100" width="660" height="400" rx="18" fill="#E3EFE0"/>
      <path d="M70 176v-58q0-18 18-18h624q18 0 18 18v58z" fill="#2F6B47"/>
      <text x="110" y="149" font-size="28" font-weight="bold" fill="#FFFFFF">${title}</text>
      ${rows.join("")}
      <text x="690" y="472" font-size="20" font-weight="bold" text-anchor="end" fill="#B3261E">AMOSTRA SEM VALOR</text>
    </g>`);
}
