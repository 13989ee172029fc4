export const screenState = { isKeptAwake: false };

export const activateKeepAwake = () => {
  screenState.isKeptAwake = true;
};

export const deactivateKeepAwake = () => {
  screenState.isKeptAwake = false;
};
