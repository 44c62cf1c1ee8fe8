module.exports = function stopApiServer() {
  global.apiServerProcess.kill();
};
