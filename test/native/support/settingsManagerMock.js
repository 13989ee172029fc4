export default {
  getConstants: () => ({ settings: {} }),
  setValues: () => {},
};
