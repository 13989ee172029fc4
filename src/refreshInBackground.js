export const refreshInBackground = async _services => {};
