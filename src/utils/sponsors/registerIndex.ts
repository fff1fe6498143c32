/** Parses the snapshot whose format the server's `analysis/sponsors/snapshot.py` describes. */

import type { Sponsor } from '@/api/sponsors';

import { splitCompanyName } from './companyNames';
import { forEachInSlices } from './forEachInSlices';

type Licence = Pick<Sponsor, 'routes' | 'typeRating' | 'standing'> & { isLargeEmployer: boolean };
export type Location = [town: string, county: string | null];
export type Organisation = { name: string; licence: Licence; locations: Location[] };

/** One name of an organisation. `words` has a space before and after each word; `searchKey` has none. */
export type IndexEntry = { organisation: Organisation; searchKey: string; words: string };

/** Each block can be scanned within one time slice. */
export type RegisterIndex = { blocks: IndexEntry[][] };

type SnapshotHeader = { licences: Licence[]; locations: Location[] };
type SnapshotRow = [name: string, licenceIndex: number, locationIndexes: number[], ...otherNames: string[]];

export async function buildRegisterIndex(snapshot: string): Promise<RegisterIndex> {
  const [headerLine = '', ...lines] = snapshot.trimEnd().split('\n');
  const header: SnapshotHeader = JSON.parse(headerLine);
  const blocks: IndexEntry[][] = [];
  await forEachInSlices(lines, (line) => {
    const rows: SnapshotRow[] = JSON.parse(line);
    blocks.push(rows.flatMap((row) => buildEntries(row, header)));
  });
  return { blocks };
}

function buildEntries(row: SnapshotRow, header: SnapshotHeader): IndexEntry[] {
  const [name, licenceIndex, locationIndexes, ...otherNames] = row;
  const organisation = {
    name,
    licence: getTableItem(header.licences, licenceIndex),
    locations: locationIndexes.map((index) => getTableItem(header.locations, index)),
  };
  return [name, ...otherNames].map((searchName) => {
    const words = splitCompanyName(searchName);
    return { organisation, searchKey: words.join(''), words: ` ${words.join(' ')} ` };
  });
}

function getTableItem<Item>(table: Item[], index: number): Item {
  const item = table[index];
  if (!item) throw new RangeError(`The snapshot refers to index=${index} in a table of ${table.length}.`);
  return item;
}
