const { fork } = require('node:child_process');

/** The server is an ES module and needs real timers, so it runs outside Jest's module system. */
module.exports = async function startServerHost() {
  const serverHost = fork(require.resolve('../serverHost/index.mts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverHost = serverHost;
  process.env.SERVER_HOST_URL = await new Promise((resolve, reject) => {
    serverHost.once('message', resolve);
    serverHost.once('exit', (code) =>
      reject(new Error(`The server host exited with code ${code}`)),
    );
  });
};
