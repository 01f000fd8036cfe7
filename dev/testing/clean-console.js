const { format } = require('node:util');

// react-native-modal causes this one, in development only.
const EXPECTED = /^InteractionManager has been deprecated/;

const complaints = [];
console.warn = console.error = (...parts) => void complaints.push(format(...parts));

afterEach(() => expect(complaints.splice(0).filter((text) => !EXPECTED.test(text))).toEqual([]));
