import { groupBy, indexBy, unique } from '#common/collections.js';
import { SKIP } from './findings.js';
import { memoized } from './memoized.js';
import { isWholeBuilding, keyOf } from './words.js';

const WHOLE_BUILDING = 'whole';

/** Excel drops the leading zeros of a code or room number, and other programs add `.0`. */
const numberKeyOf = memoized((text) => keyOf(text).replace(/^0*(\d+)(\.0+)?$/, '$1'));
const roomKeyOf = memoized((text) =>
  numberKeyOf(keyOf(text).replace(/^(room|unit|no\.?|#)|(号室|号|室)$/g, '')),
);

const only = (matches) => (matches?.length === 1 ? matches[0] : undefined);

/** A company's properties and rooms by the names in a file. A find gives the match, SKIP, or undefined after asking. */
export class Directory {
  #rooms = new Map();
  #otherNames = new Set();

  /** A property's `rooms` is the JSON of `[{id, label}]`. */
  constructor(properties, findings) {
    this.findings = findings;
    this.byId = indexBy(properties);
    this.byName = groupBy(properties, ({ name }) => keyOf(name));
    this.byCode = groupBy(
      properties.filter(({ code }) => code),
      ({ code }) => numberKeyOf(code),
    );
  }

  hasName = (name) => this.byName.has(keyOf(name));

  /** The one property that a title's cells name, as in 物件名：さくらハイツ. */
  namedIn = (cells) =>
    only(unique(cells.flatMap((cell) => this.byName.get(keyOf(cell).replace(/^.*:/, '')) ?? [])));

  #match(name, code) {
    const named = this.byName.get(keyOf(name)) ?? [];
    if (!code) return named.length > 0 ? named : (this.byCode.get(numberKeyOf(name)) ?? []);
    const coded = this.byCode.get(numberKeyOf(code));
    if (!coded) return named.filter((property) => !property.code);
    return named.length > 0 ? coded.filter((property) => named.includes(property)) : coded;
  }

  askForProperty(at, question) {
    const accept = (id) => this.byId.get(id);
    const answer = this.findings.ask(at, { input: 'property', options: [SKIP], accept, ...question });
    return accept(answer) ?? answer;
  }

  /** A code outweighs a name that no property has, which the manager is told once. */
  #noteOtherName(at, name, property) {
    if (!name || this.hasName(name) || this.#otherNames.has(name)) return;
    this.#otherNames.add(name);
    this.findings.putAside(at, 'otherName', { subject: name, code: property.code, property: property.name });
  }

  findProperty(at, name, code) {
    const matches = this.#match(name, code);
    if (matches.length === 1) {
      if (code) this.#noteOtherName(at, name, matches[0]);
      return matches[0];
    }
    const unknown = matches.length === 0;
    return this.askForProperty(at, {
      code: unknown ? (this.hasName(name) ? 'propertyCode' : 'property') : 'sameName',
      subject: [code, name].filter(Boolean).join(' '),
      about: [keyOf(name), numberKeyOf(code)],
      lasting: unknown,
    });
  }

  #roomsOf(property) {
    if (!this.#rooms.has(property)) {
      const rooms = JSON.parse(property.rooms);
      this.#rooms.set(property, {
        byId: indexBy(rooms),
        exact: groupBy(rooms, ({ label }) => keyOf(label)),
        loose: groupBy(rooms, ({ label }) => roomKeyOf(label)),
      });
    }
    return this.#rooms.get(property);
  }

  /** Gives the room's id, or null for the whole building. */
  findRoom(at, property, text) {
    if (!text) return null;
    const { byId, exact, loose } = this.#roomsOf(property);
    const room = only(exact.get(keyOf(text))) ?? only(loose.get(roomKeyOf(text)));
    if (room) return room.id;
    if (isWholeBuilding(text)) return null;
    const answer = this.findings.ask(at, {
      code: 'room',
      subject: text,
      about: [property.id, roomKeyOf(text)],
      values: { property: property.name },
      input: 'room',
      propertyId: property.id,
      options: [WHOLE_BUILDING, SKIP],
      accept: (id) => byId.has(id) && { name: `${property.name} ${byId.get(id).label}` },
      lasting: true,
    });
    return answer === WHOLE_BUILDING ? null : answer;
  }
}
