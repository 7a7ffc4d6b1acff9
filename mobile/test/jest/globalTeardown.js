const { once } = require('node:events');

module.exports = async function stopServerHost() {
  globalThis.serverHost.disconnect();
  await once(globalThis.serverHost, 'exit');
};
