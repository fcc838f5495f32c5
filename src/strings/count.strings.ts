export const figure = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 item", "1,000 items". */
export const counted = (count: number, one: string, many = `${one}s`) =>
    `${figure(count)} ${count === 1 ? one : many}`;
