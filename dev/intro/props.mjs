import { savedData } from '../sampleData.mjs';

/** Store 2 is set up on camera. The last two are there for the chapter on four stores. */
export const SAVED = savedData({
    activeStoreId: 1,
    stores: {
        3: {
            name: 'Deli',
            lines: ['olives', 'hummus', 'feta', 'brie', 'salami', 'pesto', 'focaccia', 'ham'],
            selected: ['brie', { itemName: 'focaccia', comment: 'rosemary' }],
            drafts: { focaccia: 'rosemary' },
        },
        4: {
            name: 'Pharmacy',
            lines: ['vitamins', 'bandages', 'sunscreen', 'shampoo', 'soap', 'floss', 'tissues'],
            selected: ['floss', 'shampoo', 'bandages'],
        },
    },
});

const AISLES = {
    Produce: ['bananas', 'apples', 'lemons', 'tomatoes', 'onions'],
    Bakery: ['bread', 'muffins'],
    Pantry: ['rice', 'pasta', 'oats', 'sugar', 'coffee', 'tea'],
    Dairy: ['milk', 'yogurt', 'butter', 'cheese', 'eggs'],
};

export const MARKET_FILE = Object.entries(AISLES)
    .flatMap(([aisle, items]) => [`## ${aisle}`, ...items])
    .join('\n');
