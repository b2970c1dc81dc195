/** The members of the demo workspace. All have `TEST_PASSWORD`. */
const DEMO_MEMBERS = {
  dana: { displayName: 'Dana Whitfield', email: 'dana@harborpine.example', role: 'admin' },
  marcus: { displayName: 'Marcus Bell', email: 'marcus@harborpine.example', role: 'user' },
  priya: { displayName: 'Priya Nair', email: 'priya@harborpine.example', role: 'admin' },
  owen: { displayName: 'Owen Tate', email: 'owen@harborpine.example', role: 'user' },
};

module.exports = { DEMO_MEMBERS };
