const { drawWordmark } = require('./pictures');

const STYLE = `
  body { margin: 0; color: #1c2430; font-size: 15px; line-height: 1.6 }
  main { padding: 64px 80px; break-after: page }
  main:last-child { break-after: auto }
  svg { width: 260px; margin-left: -10px }
  h1 { margin: 36px 0 20px; font-size: 34px }
  h2 { margin: 26px 0 4px; font-size: 17px; color: #166547 }
  p { margin: 0 }
  table { width: 100%; border-collapse: collapse }
  td { padding: 9px 0; border-bottom: 1px solid #d9dfe7 }
  td:last-child { text-align: right; font-weight: 700 }`;

/** @param {{ title: string, facts: [string, string][], sections: [string, string][] }[]} pages */
function renderLetter(pages) {
  const renderPage = ({ title, facts, sections }) => `
    <main>
      <svg viewBox="0 0 400 120">${drawWordmark('#166547')}</svg>
      <h1>${title}</h1>
      <table>${facts.map(([label, value]) => `<tr><td>${label}<td>${value}`).join('')}</table>
      ${sections.map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`).join('')}
    </main>`;
  return `<style>${STYLE}</style><body>${pages.map(renderPage).join('')}</body>`;
}

/** The demo's PDFs as HTML, by output file name. */
const LETTERS = {
  'service-agreement.pdf': renderLetter([
    {
      title: 'Service agreement',
      facts: [
        ['Customer', 'Northwind Bakery (C001)'],
        ['Premises', '14 Millpond Road, York, ME 03909'],
        ['Term', 'Twelve months, renewed yearly'],
        ['Payment term', 'Net 30'],
      ],
      sections: [
        [
          '1. Services',
          'Harbor &amp; Pine maintains the shop front, the delivery yard and the roof drains. Routine visits take place every second week, before the shop opens.',
        ],
        [
          '2. Winter service',
          'Snow is cleared from the entrance and the yard by 5:00 AM after any fall of two inches or more. Salt and sand are included.',
        ],
        [
          '3. Call-outs',
          'Urgent repairs are started within four hours. Evening, weekend and holiday work carries a surcharge.',
        ],
        ['4. Notice', 'Either party may end this agreement in writing, with sixty days’ notice.'],
      ],
    },
    {
      title: 'Schedule of fees',
      facts: [
        ['Routine maintenance, per month', '$420.00'],
        ['Winter service, per season', '$1,850.00'],
        ['Call-out, first hour', '$95.00'],
      ],
      sections: [
        ['Materials', 'Parts over $150 are ordered only after the customer has approved a quote.'],
      ],
    },
  ]),
  'insurance-certificate.pdf': renderLetter([
    {
      title: 'Certificate of insurance',
      facts: [
        ['Certificate holder', 'Northwind Bakery'],
        ['General liability', '$2,000,000'],
        ['Vehicle liability', '$1,000,000'],
        ['Workers’ compensation', 'Statutory limits'],
      ],
      sections: [
        [
          'Coverage',
          'The certificate holder is named as an additional insured for all work under the service agreement.',
        ],
      ],
    },
  ]),
  'site-survey.pdf': renderLetter([
    {
      title: 'Site survey: Cedar Hill School',
      facts: [
        ['Roof and gutters', 'Repair before spring'],
        ['Playground fence', 'Good'],
        ['Parking lot', 'Repaint the lines'],
        ['Exterior lighting', 'Three lamps out'],
      ],
      sections: [
        [
          'Findings',
          'The north gutter of the gym has come loose over twelve feet, and water is staining the wall below it.',
        ],
        [
          'Recommendation',
          'Refasten the gutter and replace the lamps in one visit, during the winter break.',
        ],
      ],
    },
  ]),
};

module.exports = { LETTERS };
