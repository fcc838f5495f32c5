// Writes the notices that About shows, from the licence files of what the app is built with.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const read = path => readFileSync(path, 'utf8');
const reflow = text =>
    text
        .replace(/\r/g, '')
        .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
        .trim();

const libraries = Object.keys(JSON.parse(read('package.json')).dependencies).map(name => {
    const folder = `node_modules/${name}`;
    const file = readdirSync(folder).find(entry => /^licen[sc]e/i.test(entry));
    const { license } = JSON.parse(read(`${folder}/package.json`));
    return { name, license, text: file ? read(`${folder}/${file}`) : '' };
});

const works = [
    { name: 'Aislewalk', license: 'MIT', text: read('LICENSE') },
    { name: 'Noto Sans Mono', license: 'OFL-1.1', text: read('src/assets/fonts/OFL.txt') },
    {
        name: 'CMU ARCTIC SLT, the intro’s voice',
        license: 'Festvox',
        text: read('src/assets/intro/VOICE.txt'),
    },
    ...libraries,
];

// The MIT terms are the same for every work, so they follow all the copyright lines once.
const mitNotice = group => [
    ...group.map(({ name, text }) => [name, ...(text.match(/^Copyright.*/gm) ?? [])].join('\n')),
    reflow(read('LICENSE').replace(/^[^]*?(?=Permission)/, '')),
];

const licences = [...new Set(works.map(work => work.license))].map(name => {
    const group = works.filter(work => work.license === name);
    const parts = name === 'MIT' ? mitNotice(group) : group.map(work => reflow(work.text));
    return { name, works: group.map(work => work.name), text: parts.join('\n\n') };
});

writeFileSync('src/assets/licences.json', `${JSON.stringify(licences, null, 4)}\n`);
