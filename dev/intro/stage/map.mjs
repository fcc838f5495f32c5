// A store from above, walked twice for the same list: as it was written, and in store order.
import { between, box, colors, disc, layer, mix, outline, trail, widthOf, write } from './pen.mjs';

const PLACES = {
    apples: { x: 56, y: 288 },
    bread: { x: 56, y: 216 },
    rice: { x: 149, y: 176 },
    coffee: { x: 242, y: 176 },
    milk: { x: 304, y: 216 },
    eggs: { x: 304, y: 288 },
};
const IN_STORE_ORDER = Object.keys(PLACES);
const AS_WRITTEN = ['milk', 'apples', 'coffee', 'bread', 'eggs', 'rice'];
const SHELVES = [100, 153, 207, 260];
const REACH = 13;

/** A route through the corners, with how far along it each item of the list is picked up. */
const walk = (list, corners) => {
    const route = trail(`M${corners}`);
    const pickedAt = {};
    let share = 0;
    for (const item of list) {
        const distance = ({ x, y }) => Math.hypot(x - PLACES[item].x, y - PLACES[item].y);
        while (share < 1 && distance(route.pointAt(share)) > REACH) share += 0.002;
        pickedAt[item] = share;
    }
    return { ...route, pickedAt };
};

const ZIGZAG = walk(
    AS_WRITTEN,
    `56 350 V336 H228 V186 H298 V216 H310 V166 H121 V320 H50 V288 H62 V328 H174 V180 H248 V173
     H50 V216 H62 V187 H132 V320 H298 V288 H310 V328 H186 V187 H149 V180 H239 V336 H304 V350`,
);
const LAP = walk(IN_STORE_ORDER, '56 350 V192 Q56 176 72 176 H288 Q304 176 304 192 V350');

const slot = index => ({ x: 26 + (index % 3) * 105, y: 70 + Math.floor(index / 3) * 36 });

const drawList = (sorted, isPicked, color) =>
    IN_STORE_ORDER.forEach((item, place) => {
        const written = AS_WRITTEN.indexOf(item);
        const [from, to] = [slot(written), slot(place)];
        layer({ x: mix(from.x, to.x, sorted), y: mix(from.y, to.y, sorted) }, () => {
            box(0, 0, 98, 30, 15, isPicked(item) ? color : colors.quiet);
            outline(1.5, colors.surface);
            const label = `${(sorted < 0.5 ? written : place) + 1} ${item}`;
            write(label, 13, 16, 14, isPicked(item) ? colors.white : colors.text, 'left');
        });
    });

const drawFloor = () => {
    box(22, 150, 316, 200, 14, colors.quiet);
    SHELVES.forEach(x => box(x - 11, 198, 22, 112, 6, colors.disabled));
    write('IN', 56, 367, 11, colors.muted);
    write('OUT', 304, 367, 11, colors.muted);
};

const drawPlaces = (isPicked, color) =>
    Object.entries(PLACES).forEach(([item, { x, y }]) => {
        const width = widthOf(item, 12) + 14;
        box(x - width / 2, y - 11, width, 22, 11, isPicked(item) ? color : colors.surface);
        outline(1.5, isPicked(item) ? colors.surface : colors.outline);
        write(item, x, y + 0.5, 12, isPicked(item) ? colors.white : colors.text);
    });

const drawDistance = ({ zigzag, sorted, lap }) => {
    const bar = (share, color) => box(86, 386, 248 * share, 8, 4, color);
    write('Walked', 26, 390.5, 13, colors.text, 'left');
    bar(1, colors.line);
    layer({ alpha: mix(1, 0.2, sorted) }, () => bar(zigzag, colors.brand));
    bar((lap * LAP.length) / ZIGZAG.length, colors.go);
};

export const drawMap = map => {
    const { zigzag, sorted, lap } = map;
    const [title, route, walked, color] =
        sorted < 0.5
            ? ['As written', ZIGZAG, sorted > 0 ? 0 : zigzag, colors.fill]
            : ['Store order', LAP, lap, colors.go];
    const isPicked = item => walked >= route.pickedAt[item];

    box(10, 10, 340, 404, 22, colors.surface);
    layer({ alpha: Math.abs(sorted - 0.5) * 2 }, () => write(title, 26, 42, 19, color, 'left'));
    drawList(sorted, isPicked, color);
    drawFloor();
    layer({ alpha: 1 - between(sorted, 0, 0.6) }, () => ZIGZAG.draw(zigzag, 3, colors.brand));
    LAP.draw(lap, 6, colors.go);
    drawPlaces(isPicked, color);
    const walker = route.pointAt(walked);
    disc(walker.x, walker.y, 7, colors.ink);
    outline(2.5, colors.white);
    drawDistance(map);
};
