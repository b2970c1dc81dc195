const { getCyclicItem } = require('./events');

/** Customers that the history, the documents and the screenshots refer to: number, name, category. */
const FEATURED_CUSTOMERS = [
  [1, 'Northwind Bakery', 'Hospitality'],
  [9, 'Blue Heron Books', 'Retail'],
  [14, 'Acorn Hardware', 'Retail'],
  [27, 'Cove Marine Supply', 'Retail'],
  [32, 'Anchor Point Inn', 'Hospitality'],
  [45, 'Bayside Library', 'Public sector'],
  [58, 'Birch & Barley', 'Retail'],
  [73, 'Cedar Hill School', 'Public sector'],
  [87, 'Alder Street Dental', 'Healthcare'],
  [92, 'Brickyard Coffee', 'Hospitality'],
  [103, 'Atlas Cycle Works', 'Retail'],
  [121, 'Ashby Roofing', 'Construction'],
  [140, 'Bramble Family Clinic', 'Healthcare'],
  [166, 'Beacon Food Pantry', 'Nonprofit'],
  [248, 'Tidewater Yoga', 'Healthcare'],
];

/** The other customers are named after a location and a trade. */
const GENERATED_CATEGORIES = [
  ['Retail', 80, 'Outfitters, Florist, Market, Antiques, Toys, Garden Center, Jewelers'],
  ['Hospitality', 58, 'Lodge, Diner, Oyster Bar, Café, Brewing, Guest House, Tavern'],
  ['Healthcare', 38, 'Pharmacy, Eye Care, Pediatrics, Physical Therapy, Veterinary'],
  ['Public sector', 27, 'Fire Station, Water District, Middle School, Town Office'],
  ['Construction', 19, 'Builders, Masonry, Timber Frames, Paving'],
  ['Nonprofit', 11, 'Land Trust, Animal Rescue, Arts Council'],
];

// A prime count, so that no pair of a location and a trade repeats.
const LOCATIONS = `Cape Porpoise, Casco, Chandler, Clearwater, Copper Beech, Cranberry Isle,
  Driftwood, Eastgate, Elm Row, Evergreen, Fairwind, Fiddlehead, Foxglove, Granite Ledge, Gull Rock,
  Hawthorne, Highland, Ironwood, Juniper, Kettle Cove, Lantern Hill, Long Wharf, Lupine, Maple Ridge,
  Meadowbrook, Old Port, Osprey, Otter Creek, Pemberton, Quarry Road, Red Spruce, Riverbend, Sandpiper,
  Seagrass, Stonewall, Tamarack, Two Lights, Union Square, Westbrook, Willow Bend, Winterberry`.split(
  /,\s+/,
);

/** @returns {{ name: string, category: string }[]} in the order of their codes */
function listCustomerNames() {
  const names = GENERATED_CATEGORIES.flatMap(([category, count, tradeList], categoryIndex) => {
    const trades = tradeList.split(', ');
    return Array.from({ length: count }, (_, index) => ({
      name: `${getCyclicItem(LOCATIONS, index * 17 + categoryIndex * 5)} ${getCyclicItem(trades, index)}`,
      category,
      // Spreads each category evenly over the codes.
      position: index / count,
    }));
  }).sort((first, second) => first.position - second.position);

  for (const [number, name, category] of FEATURED_CUSTOMERS) {
    names.splice(number - 1, 0, { name, category });
  }
  return names;
}

module.exports = { listCustomerNames };
