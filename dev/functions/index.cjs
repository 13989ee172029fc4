// CommonJS, because an ES module cannot export the properties of an object by their names.
const { initializeApp } = require('firebase-admin/app');
const { createFunctions } = require('../../functions/createFunctions.js');
const { getPorts } = require('../ports.js');
const { createDevDependencies } = require('./createDevDependencies.js');

initializeApp();

module.exports = {
  ...createFunctions(createDevDependencies(getPorts())),
  ...require('../../bench/server/baselineFunctions.js'),
};
