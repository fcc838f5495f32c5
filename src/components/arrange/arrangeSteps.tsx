import { moveAisle, reverseRoute } from '../../domain/arrange';
import { headingLine } from '../../domain/lines';
import { aisleNameProblem, itemNameProblem } from '../../domain/names';
import type { OutlineRow } from '../../domain/outline';
import { placesForAisle, placesForItems, placesForNewAisle } from '../../domain/places';
import { recordStep } from '../../store/arrange.store';
import {
    changeLines,
    insertLine,
    moveAisles,
    moveItems,
    renameItem,
} from '../../store/items.store';
import { openOverlay } from '../../store/overlay.store';
import { records } from '../../store/records.store';
import { toast } from '../../store/toast.store';
import { arrangeStrings } from '../../strings/arrange.strings';
import { commonStrings } from '../../strings/common.strings';
import { placeStrings } from '../../strings/place.strings';
import type { StoreId } from '../../types/records';
import { PlaceSheet } from '../shared/PlaceSheet';
import { NameSheet } from './NameSheet';

// Each step of Arrange, with the question that it needs. `rows` is one aisle, or some items.

const storeOf = (id: StoreId) => records()[`store:${id}`];
const namesIn = (rows: OutlineRow[]) => rows.flatMap(row => row.itemNames);
const aisleIn = (rows: OutlineRow[]) => rows.find(row => row.kind === 'heading');

const step = (id: StoreId, change: (lines: string[]) => string[]) =>
    recordStep(id, changeLines(id, change));

export const titleOf = ([first, ...others]: OutlineRow[]) =>
    first && others.length === 0
        ? commonStrings.aisle(first.name)
        : commonStrings.items(others.length + 1);

export const moveRows = (id: StoreId, rows: OutlineRow[], after: number) => {
    const aisle = aisleIn(rows);
    const undo = aisle
        ? moveAisles(id, lines => moveAisle(lines, aisle.line, after), aisle.itemNames)
        : moveItems(id, namesIn(rows), after);
    recordStep(id, undo);
};

export const askWhereToMove = (id: StoreId, rows: OutlineRow[]) => {
    const [store, aisle] = [storeOf(id), aisleIn(rows)];
    openOverlay(
        <PlaceSheet
            title={placeStrings.moveTitle(titleOf(rows))}
            places={
                aisle ? placesForAisle(store, aisle.line) : placesForItems(store, namesIn(rows))
            }
            onChoose={({ after }) => {
                moveRows(id, rows, after);
                toast(placeStrings.moved(titleOf(rows)));
            }}
        />,
    );
};

export const removeRows = (id: StoreId, rows: OutlineRow[]) => {
    const gone = new Set(rows.map(row => row.line));
    step(id, lines => lines.filter((_, index) => !gone.has(index)));
    toast(commonStrings.removed(titleOf(rows)));
};

export const askNewName = (id: StoreId, row: OutlineRow) => {
    const naming =
        row.kind === 'heading'
            ? {
                  label: arrangeStrings.aisleName,
                  problemWith: aisleNameProblem,
                  onName: (name: string) =>
                      step(id, lines =>
                          lines.map((text, line) => (line === row.line ? headingLine(name) : text)),
                      ),
              }
            : {
                  label: arrangeStrings.itemName,
                  problemWith: (name: string) =>
                      itemNameProblem(storeOf(id).itemOrder, name, row.name),
                  onName: (name: string) => recordStep(id, renameItem(id, row.name, name)),
              };
    const title = arrangeStrings.renameTitle(titleOf([row]));
    openOverlay(
        <NameSheet {...naming} title={title} initial={row.name} confirm={commonStrings.save} />,
    );
};

export const askForAisle = (id: StoreId) => {
    const askWhere = (name: string) =>
        openOverlay(
            <PlaceSheet
                title={arrangeStrings.aisleStart(name)}
                places={placesForNewAisle(storeOf(id))}
                onChoose={({ after }) => {
                    recordStep(id, insertLine(id, headingLine(name), after));
                    toast(arrangeStrings.aisleAdded(name));
                }}
            />,
        );
    openOverlay(
        <NameSheet
            title={arrangeStrings.addAisle}
            label={arrangeStrings.aisleName}
            initial=""
            confirm={arrangeStrings.next}
            problemWith={aisleNameProblem}
            onName={askWhere}
        />,
    );
};

export const reverse = (id: StoreId) => {
    recordStep(id, moveAisles(id, reverseRoute, storeOf(id).itemOrder));
    toast(arrangeStrings.reversed);
};
