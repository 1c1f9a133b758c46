module.exports = async function stopServer() {
  const { child, exited } = globalThis.testServer;
  if (child.connected) child.disconnect();
  const [code] = await exited;
  if (code !== 0) throw new Error('The server logged an error, or its books failed the audit');
};
