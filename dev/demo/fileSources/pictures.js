/** The demo's pictures as SVG content, by output file name. `viewBox` is `[width, height]`. */

const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

const drawPine = (x, y, scale, fill) =>
  `<path transform="translate(${x} ${y}) scale(${scale})" fill="${fill}"
     d="M0-60 14-38H6l16 19H11L28 0H3v7h-6V0h-25l17-19h-11l16-19h-8Z"/>`;

const drawSky = (topColor, bottomColor) => `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset=".6" stop-color="${bottomColor}"/>
  </linearGradient>
  <rect width="400" height="300" fill="url(#sky)"/>`;

const drawWordmark = (color) => `
  <circle cx="60" cy="60" r="44" fill="${color}"/>${drawPine(60, 82, 0.9, '#fff')}
  <text x="120" y="64" font-size="34" font-weight="700" fill="${color}">Harbor &amp; Pine</text>
  <text x="121" y="86" font-size="13" letter-spacing="4" fill="${color}">PROPERTY SERVICES</text>`;

const LOADING_DOCK = `
  ${drawSky('#5C9FD8', '#FBD9A4')}
  <circle cx="245" cy="105" r="44" fill="#FFF3C9" opacity=".35"/>
  <circle cx="245" cy="105" r="26" fill="#FFF6D8"/>
  <path d="M0 130q70-32 130-4t110 44H0Z" fill="#3D7468"/>
  ${repeatShape(7, (index) => drawPine(14 + index * 26, 140 + index * 4, 0.8 - index * 0.04, '#1F5246'))}
  <rect y="168" width="400" height="132" fill="#2A6FA3"/>
  ${repeatShape(6, (index) => `<rect x="${228 - index * 6}" y="${176 + index * 9}" width="${34 + index * 12}" height="2.5" rx="1" fill="#FDE7B8" opacity="${0.8 - index * 0.12}"/>`)}
  <path d="M305 190h62l-10 13h-44Z" fill="#fff"/><path d="M334 128v58h-26Zm4 12v46h22Z" fill="#F7F1E3"/>
  ${repeatShape(5, (index) => `<rect x="${18 + index * 58}" y="216" width="10" height="84" rx="3" fill="#4E3020"/>`)}
  <rect y="236" width="276" height="14" fill="#8A5A3C"/>
  <path d="M92 204h38v32H92Zm42 0h38v32h-38Zm-21-34h38v32h-38Z" fill="#D99A4E" stroke="#8A5A3C" stroke-width="2"/>`;

const SHOP_FRONT = `
  ${drawSky('#8EC5F0', '#DDEFFC')}
  <path d="M0 80h90v190H0Z" fill="#C9B79C"/><path d="M310 60h90v210h-90Z" fill="#8FA3B5"/>
  <rect x="84" y="34" width="232" height="236" fill="#B9694B"/>
  <rect x="78" y="26" width="244" height="12" fill="#7E4430"/>
  ${repeatShape(3, (index) => `<rect x="${108 + index * 70}" y="52" width="44" height="46" fill="#CFE7F8" stroke="#F7F1E3" stroke-width="4"/>`)}
  <rect x="100" y="112" width="200" height="26" fill="#3B2A22"/>
  <text x="200" y="130" text-anchor="middle" font-size="13" font-weight="700" letter-spacing="1.5" fill="#F5D58C">NORTHWIND BAKERY</text>
  <rect x="104" y="172" width="122" height="72" fill="#FCE3A6" stroke="#3B2A22" stroke-width="4"/>
  ${repeatShape(6, (index) => `<ellipse cx="${128 + (index % 3) * 37}" cy="${index < 3 ? 203 : 233}" rx="14" ry="8" fill="#C9822F"/>`)}
  <path d="M104 211h122v3H104Zm140-41h52v100h-52Z" fill="#3B2A22"/>
  <rect x="252" y="184" width="36" height="40" fill="#FCE3A6"/>
  ${repeatShape(10, (index) => `<path d="M${85 + index * 23} 142h23v24a11.5 11.5 0 0 1-23 0Z" fill="${index % 2 ? '#F7F1E3' : '#166547'}"/>`)}
  <rect y="268" width="400" height="32" fill="#8B929C"/>`;

const SERVICE_VAN = `
  ${drawSky('#8EC5F0', '#EAF5FD')}
  ${repeatShape(9, (index) => drawPine(index * 50, 205, 1.7 + (index % 3) * 0.35, index % 2 ? '#7FB59A' : '#5C9C7F'))}
  <rect y="205" width="400" height="95" fill="#5B6472"/>
  ${repeatShape(5, (index) => `<rect x="${10 + index * 84}" y="274" width="46" height="5" fill="#F5D58C"/>`)}
  <path d="M62 112h196q14 0 22 12l30 44 24 8q10 4 10 16v34H52V122q0-10 10-10Z" fill="#fff"/>
  <path d="M232 124h24q8 0 13 8l24 36h-61Z" fill="#35506B"/><path d="M52 196h292v12H52Z" fill="#166547"/>
  <g transform="translate(58 126) scale(.43)">${drawWordmark('#166547')}</g>
  ${repeatShape(2, (index) => `<circle cx="${112 + index * 174}" cy="228" r="16" fill="#C9D3E1" stroke="#2B313B" stroke-width="14"/>`)}`;

const INSURED_BADGE = `
  ${repeatShape(6, (index) => `<rect x="36" y="36" width="128" height="128" rx="8" fill="#F5B014" transform="rotate(${index * 15} 100 100)"/>`)}
  <circle cx="100" cy="100" r="68" fill="#1E3567"/>
  <path d="m80 74 14 14 27-28" fill="none" stroke="#F5B014" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
  <g text-anchor="middle" font-size="16" font-weight="700" fill="#fff">
    <text x="100" y="117">LICENSED</text><text x="100" y="136">&amp; INSURED</text>
  </g>`;

const PICTURES = {
  'loading-dock.jpg': { viewBox: [400, 300], content: LOADING_DOCK },
  'shop-front.jpg': { viewBox: [400, 300], content: SHOP_FRONT },
  'service-van.jpg': { viewBox: [400, 300], content: SERVICE_VAN },
  'wordmark.png': { viewBox: [400, 120], content: drawWordmark('#166547') },
  'wordmark-black.png': { viewBox: [400, 120], content: drawWordmark('#000') },
  'insured-badge.png': { viewBox: [200, 200], content: INSURED_BADGE },
};

module.exports = { PICTURES, drawWordmark };
