function buildSvgUri(content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300" font-family="sans-serif">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const TABLE_COLOR = '#3a332c';
const TABLE = `<rect width="400" height="300" fill="${TABLE_COLOR}"/>`;

export const SAMPLE_ID_URI = buildSvgUri(`${TABLE}
  <g transform="rotate(-1.5 200 150)">
    <rect x="55" y="58" width="290" height="184" rx="10" fill="#e4efd9"/>
    <path d="M55 92V68a10 10 0 0 1 10-10h270a10 10 0 0 1 10 10v24z" fill="#5d8f5a"/>
    <text x="200" y="80" text-anchor="middle" font-size="12" font-weight="700" fill="#fff">DOCUMENTO DE EXEMPLO</text>
    <rect x="72" y="108" width="82" height="108" rx="4" fill="#c5d6bd"/>
    <circle cx="113" cy="149" r="20" fill="#7f9a7b"/>
    <path d="M79 216c0-52 68-52 68 0z" fill="#7f9a7b"/>
    <g font-size="8" fill="#55704f">
      <text x="170" y="118">NOME</text><text x="170" y="156">NASCIMENTO</text><text x="170" y="194">REGISTRO</text>
    </g>
    <g font-size="13" font-weight="700" fill="#23351f">
      <text x="170" y="134">Maria Exemplo</text><text x="170" y="172">01/01/1990</text><text x="170" y="210">00.000.000-0</text>
    </g>
  </g>`);

export const SAMPLE_SLIP_URI = buildSvgUri(`${TABLE}
  <rect x="30" y="85" width="340" height="130" rx="3" fill="#f4f2ec"/>
  <text x="44" y="108" font-size="11" font-weight="700" fill="#333">BOLETO DE EXEMPLO</text>
  <path d="M44 118h312M44 132h190M270 132h86" stroke="#c9c6bc" stroke-width="3"/>
  <path d="M44 174h312" stroke="#222" stroke-width="50" stroke-dasharray="1 1 3 1 1 3 1 1 3 3 1 1 1 3 3 1 1"/>`);
