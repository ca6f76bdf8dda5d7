const { rmSync } = require('node:fs');
const { sandbox } = require('./device');

afterAll(() => rmSync(sandbox, { recursive: true, force: true }));
