import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// The field numbers are those of the PBF format's fileformat.proto and osmformat.proto.
const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encodeMessage(writeFields) {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeDenseNodes(nodes, internString) {
  const encodeAxis = (axis) =>
    encodeDeltas(nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const encodeTags = ({ tags = {} }) => [...Object.entries(tags).flat().map(internString), 0];
  return encodeMessage((message) => {
    message.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
    message.writePackedSVarint(8, encodeAxis('lat'));
    message.writePackedSVarint(9, encodeAxis('lon'));
    message.writePackedVarint(10, nodes.flatMap(encodeTags));
  });
}

function encodeWayOrRelation({ id, tags = {}, refs, members }, internString) {
  return encodeMessage((message) => {
    message.writeVarintField(1, id);
    message.writePackedVarint(2, Object.keys(tags).map(internString));
    message.writePackedVarint(3, Object.values(tags).map(internString));
    if (refs) {
      message.writePackedSVarint(8, encodeDeltas(refs));
    } else {
      message.writePackedVarint(
        8,
        members.map(({ role }) => internString(role)),
      );
      message.writePackedSVarint(9, encodeDeltas(members.map(({ ref }) => ref)));
      message.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }
  });
}

function encodeBlock(elements) {
  const strings = new Map([['', 0]]);
  function internString(text) {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text);
  }

  const [{ type }] = elements;
  const group = encodeMessage((message) => {
    if (type === 'node')
      return message.writeBytesField(2, encodeDenseNodes(elements, internString));
    for (const element of elements)
      message.writeBytesField(type === 'way' ? 3 : 4, encodeWayOrRelation(element, internString));
  });
  const stringTable = encodeMessage((message) => {
    for (const text of strings.keys()) message.writeStringField(1, text);
  });
  return encodeMessage((message) => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
}

function frameBlob(type, bytes) {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, bytes.length);
    message.writeBytesField(3, deflateSync(bytes));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* encodeFile(elements) {
  const header = encodeMessage((message) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) message.writeStringField(4, feature);
  });
  yield frameBlob('OSMHeader', header);
  let block = [];
  for (const element of elements) {
    if (
      block.length === ELEMENTS_PER_BLOCK ||
      (block.length > 0 && block[0].type !== element.type)
    ) {
      yield frameBlob('OSMData', encodeBlock(block));
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield frameBlob('OSMData', encodeBlock(block));
}

/** Streams an iterable of OpenStreetMap elements into a .osm.pbf file. */
export async function writeOsmFile(path, elements) {
  await writeFile(path, encodeFile(elements));
}
