/** Shapes are in a 300x400 viewBox and inherit a black outline, to match the portraits. */
interface SceneDrawing {
  gradient: [top: string, bottom: string];
  shapes: string;
}

type Point = [x: number, y: number];

function repeatShape(shape: string, positions: Point[]): string {
  return positions.map(([x, y]) => `<g transform="translate(${x} ${y})">${shape}</g>`).join('');
}

function createGrid(
  [x, y]: Point,
  [stepX, stepY]: Point,
  columnCount: number,
  rowCount = 1,
): Point[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => [
    x + (index % columnCount) * stepX,
    y + Math.floor(index / columnCount) * stepY,
  ]);
}

const CLOUD = '<path d="M0 0a13 13 0 0 1 8-23a19 19 0 0 1 36-3a14 14 0 0 1 12 26z" fill="#fff"/>';
const BIRD = '<path d="M0 0q7-8 13 1q6-9 13-1"/>';
const PINE =
  '<path d="M0 0v-12"/><path d="M-19-12l12-21h-7l14-29l14 29h-7l12 21z" fill="#2f7d5c"/>';
const STEAM = '<path d="M0 0c-13-17 13-27 0-46" stroke="#fff" stroke-width="5"/>';
const MOON = '<path d="M226 48a32 32 0 1 0 30 46a27 27 0 0 1-30-46z" fill="#fdea6b"/>';
const STAR = '<path d="M0-6l2 4l4 2l-4 2l-2 4l-2-4l-4-2l4-2z" fill="#fff" stroke="none"/>';
const STARS = repeatShape(STAR, [
  ...createGrid([30, 44], [62, 0], 3),
  ...createGrid([58, 96], [108, 0], 3),
]);
const LEAF = '<path d="M0 0v-50c-34-24-26-70 0-96c26 26 34 72 0 96v-62" fill="#4fae7f"/>';
const LIT_WINDOW = '<rect width="9" height="13" fill="#ffcf77" stroke="none"/>';

function drawTable(color: string): string {
  return `<path d="M-5 310h310v95H-5z" fill="${color}"/><path d="M24 362h60M190 378h80" opacity="0.25"/>`;
}

function drawBook(x: number, y: number, width: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="34" rx="5" fill="${color}"/>
    <path d="M${x + 18} ${y}v34M${x + width - 18} ${y}v34M${x + 48} ${y + 17}h${width - 96}"/>`;
}

export const SCENE_DRAWINGS = {
  hills: {
    gradient: ['#ffd9a0', '#f08a8a'],
    shapes: `<circle cx="205" cy="150" r="44" fill="#fff4e0"/>${repeatShape(CLOUD, [[34, 92]])}
      <path d="M-5 250l85-112l62 78l44-44l119 100v60H-5z" fill="#a995e0"/>
      <path d="M56 170l24-32l26 32l-15-5l-10 11l-10-11z" fill="#fff"/>
      <path d="M-5 280q70-52 160-8q80-40 150-12v145H-5z" fill="#9fe0b5"/>
      <path d="M-5 335q140-62 310-10v80H-5z" fill="#62b58f"/>
      <path d="M95 405c70-42-6-58 58-99h14c-34 42 52 50 8 99z" fill="#fff4e0"/>
      ${repeatShape(PINE, [
        [40, 360],
        [232, 338],
        [266, 368],
      ])}`,
  },
  sea: {
    gradient: ['#b5dcff', '#ffc9de'],
    shapes: `<circle cx="62" cy="82" r="30" fill="#fdea6b"/>${repeatShape(BIRD, [
      [214, 70],
      [244, 102],
    ])}
      <path d="M-5 250h310v155H-5z" fill="#6cc3dc"/><path d="M152 284V108"/>
      <path d="M152 112q64 68 72 150h-72z" fill="#fff"/><path d="M142 142l-60 120h60z" fill="#ffcf77"/>
      <path d="M68 280h166l-28 44H96z" fill="#ff7f6b"/>
      <path d="M-10 318q20-16 40 0t40 0t40 0t40 0t40 0t40 0t40 0t40 0v90H-10z" fill="#4f93c4"/>
      <path d="M36 364q12-10 24 0t24 0M196 372q12-10 24 0t24 0" stroke="#fff"/>`,
  },
  books: {
    gradient: ['#c4b5fd', '#7c6fd6'],
    shapes: `${drawTable('#e0a878')}${drawBook(48, 296, 204, '#ff9f80')}${drawBook(66, 262, 178, '#9ddadb')}
      ${drawBook(54, 228, 172, '#fff4e0')}${drawBook(78, 194, 154, '#ffb3c7')}
      <path d="M178 152c30-4 30 32 0 30"/><path d="M124 142h56v38q0 14-14 14h-28q-14 0-14-14z" fill="#fdea6b"/>
      ${repeatShape(STEAM, createGrid([141, 126], [22, 0], 2))}`,
  },
  coffee: {
    gradient: ['#ffb199', '#d76d9e'],
    shapes: `${drawTable('#9ddadb')}<ellipse cx="122" cy="318" rx="94" ry="18" fill="#fff"/>
      <path d="M184 228c52-10 46 58-14 54" stroke-width="7"/>
      <path d="M52 210c0 76 30 106 70 106s70-30 70-106z" fill="#fff4e0"/>
      <ellipse cx="122" cy="210" rx="70" ry="19" fill="#a5683c"/>
      <path d="M122 221c-38-12-16-27 0-16c16-11 38 4 0 16z" fill="#fff4e0" stroke="none"/>
      ${repeatShape(STEAM, createGrid([94, 166], [28, 0], 3))}
      <path d="M190 342l12 28q32 12 64 0l12-28z" fill="#e0a060"/>
      <ellipse cx="234" cy="342" rx="44" ry="14" fill="#ffd95e"/>
      <path d="M216 341h9M240 338h11M234 347h5" stroke="#8a4a20" stroke-width="5"/>`,
  },
  nightCity: {
    gradient: ['#232456', '#b56cb0'],
    shapes: `${STARS}${MOON}<path d="M-5 230h75v175H-5zM146 214h76v191h-76z" fill="#4a4488"/>
      <path d="M70 160l38-32l38 32v245H70zM222 180h83v225h-83z" fill="#353168"/>
      ${repeatShape(LIT_WINDOW, [...createGrid([14, 250], [26, 30], 2, 4), ...createGrid([90, 176], [27, 32], 2, 6)])}
      ${repeatShape(LIT_WINDOW, [...createGrid([166, 234], [27, 44], 2, 3), ...createGrid([242, 200], [27, 34], 2, 5)])}
      <path d="M-5 372h310v33H-5z" fill="#232456"/>`,
  },
  tram: {
    gradient: ['#b5dcff', '#9be3cf'],
    shapes: `<path d="M-5 150h80v200H-5z" fill="#ffb3c7"/><path d="M226 124h80v226h-80z" fill="#fff4e0"/>
      ${repeatShape('<rect width="22" height="32" rx="3" fill="#8fa7df"/>', createGrid([16, 176], [244, 62], 2, 2))}
      <path d="M-5 330h310v75H-5z" fill="#c9c2d6"/><path d="M112 335l-30 70M188 335l30 70M-5 74l310-26M150 128l26-68"/>
      <path d="M84 148q4-22 30-22h72q26 0 30 22z" fill="#fff"/><path d="M96 324h108v18H96z" fill="#444"/>
      <rect x="76" y="146" width="148" height="180" rx="18" fill="#ffcf3f"/>
      ${repeatShape('<rect width="36" height="62" rx="8" fill="#e4f5ff"/>', createGrid([89, 168], [43, 0], 3))}
      <path d="M76 248h148"/><circle cx="150" cy="286" r="14" fill="#fff"/>`,
  },
  plant: {
    gradient: ['#fff4e0', '#ffb199'],
    shapes: `${drawTable('#8fa7df')}
      ${[-48, 48, -22, 22, 0].map((angle) => `<g transform="translate(150 262) rotate(${angle}) scale(${1.3 - Math.abs(angle) / 200})">${LEAF}</g>`).join('')}
      <path d="M104 272h92l-13 72h-66z" fill="#e8825a"/><rect x="96" y="252" width="108" height="24" rx="5" fill="#f29b76"/>`,
  },
  camping: {
    gradient: ['#1f3a63', '#5aa6a6'],
    shapes: `${STARS}${MOON}<path d="M-5 270l70-96l72 74l70-88l98 110v50H-5z" fill="#3d5a8a"/>
      <path d="M-5 290q150-36 310 0v115H-5z" fill="#3f8f6b"/>${repeatShape(PINE, [
        [26, 296],
        [236, 290],
        [272, 304],
      ])}
      <path d="M30 344l88-136l88 136z" fill="#ff9f80"/><path d="M88 344l30-86l30 86z" fill="#fdea6b"/>
      <path d="M244 366c-34-10-12-36-2-56c6 18 36 44 2 56z" fill="#ffcf3f"/>
      <path d="M220 376l48-12M220 364l48 12" stroke-width="6"/>`,
  },
  record: {
    gradient: ['#9be3cf', '#4f93c4'],
    shapes: `<rect x="30" y="144" width="240" height="206" rx="18" fill="#e0a878"/>
      <circle cx="134" cy="247" r="86" fill="#222"/><circle cx="134" cy="247" r="68" stroke="#555"/>
      <circle cx="134" cy="247" r="50" stroke="#555"/><circle cx="134" cy="247" r="28" fill="#ff6b9d"/>
      <circle cx="134" cy="247" r="3"/><path d="M242 178v74l-46 36" stroke="#fff" stroke-width="7"/>
      <circle cx="242" cy="178" r="13" fill="#fff4e0"/><circle cx="244" cy="324" r="9" fill="#fdea6b"/>
      ${repeatShape(
        '<path d="M0 0v-38l28-8v38"/><circle cx="-8" r="8" fill="#fff"/><circle cx="20" cy="-8" r="8" fill="#fff"/>',
        [
          [84, 112],
          [190, 92],
        ],
      )}`,
  },
  cat: {
    gradient: ['#ffc9de', '#b57edc'],
    shapes: `<path d="M50 312V150a100 100 0 0 1 200 0v162z" fill="#d4ecff"/>${repeatShape(CLOUD, [[160, 122]])}
      <rect x="32" y="310" width="236" height="18" rx="5" fill="#fff4e0"/>
      <path d="M190 290c62 4 52 84 12 86c-14 0-14-16 0-17c20-4 22-46-12-49z" fill="#f5a55a"/>
      <path d="M98 310c-12-52 14-96 50-96s62 44 50 96z" fill="#f5a55a"/>
      <path d="M104 190l2-52l28 22h28l28-22l2 52c0 58-88 58-88 0z" fill="#f5a55a"/>
      <path d="M120 192q8 8 16 0M160 192q8 8 16 0M138 212q6 6 10-4q4 10 10 4M112 206l-24-2M112 214l-20 8M184 206l24-2M184 214l20 8M136 310v-36M160 310v-36M140 162v12M156 162v12"/>`,
  },
  bicycle: {
    gradient: ['#e3f0a8', '#62b58f'],
    shapes: `${repeatShape(CLOUD, [
      [36, 84],
      [196, 116],
    ])}<path d="M-5 326h310v80H-5z" fill="#fff4e0"/>
      ${repeatShape('<circle r="50" fill="#fff" fill-opacity="0.45" stroke-width="6"/><path d="M-50 0h100M0-50v100M-35-35l70 70M35-35l-70 70" stroke-width="1"/>', createGrid([72, 284], [156, 0], 2))}
      <path d="M72 284l44-76h88l-60 76zM144 284l-34-92M228 284l-32-104" stroke="#f0506e" stroke-width="7"/>
      <path d="M94 188h34M196 180q-2-14-26-10" stroke-width="7"/><circle cx="144" cy="284" r="10" fill="#fff"/>
      ${repeatShape('<circle r="10" fill="#ffb3c7"/><circle r="2"/>', [
        [220, 170],
        [252, 170],
        [236, 160],
      ])}
      <path d="M208 180h56l-8 34h-40z" fill="#e0a878"/>`,
  },
  cooking: {
    gradient: ['#ffd9a0', '#ff9f80'],
    shapes: `${drawTable('#fff4e0')}<path d="M40 48h220M90 48v48M150 48v40M210 48v48"/>
      <circle cx="90" cy="108" r="18" fill="#9ddadb"/><rect x="137" y="86" width="26" height="34" rx="5" fill="#ffb3c7"/>
      <ellipse cx="210" cy="108" rx="11" ry="18" fill="#e0a878"/>${repeatShape(STEAM, createGrid([118, 200], [32, 0], 3))}
      <rect x="46" y="240" width="208" height="16" rx="8" fill="#4f93c4"/>
      <path d="M72 222h156v78q0 28-28 28H100q-28 0-28-28z" fill="#6cb0dc"/><rect x="64" y="214" width="172" height="14" rx="7" fill="#fff"/>
      ${repeatShape(
        '<circle r="19" fill="#f0584a"/><path d="M-8-19l8 6l8-6M0-13v-11" stroke="#2f7d5c"/>',
        [
          [222, 346],
          [260, 334],
        ],
      )}`,
  },
} satisfies Record<string, SceneDrawing>;
