// A desktop browser has no vibration motor.
function ignoreFeedback() {}

export const haptics = {
  notifySuccess: ignoreFeedback,
  notifyError: ignoreFeedback,
  notifySelection: ignoreFeedback,
};
