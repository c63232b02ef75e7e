const { CodeGenerator, withAppDelegate, withMainActivity } = require('expo/config-plugins');

// Throws if the template has lost the anchor, so a protection can't go missing unnoticed.
function insert(mod, tag, code, anchor, offset) {
  const src = mod.modResults.contents;
  const merged = CodeGenerator.mergeContents({
    src,
    tag,
    newSrc: code,
    anchor,
    offset,
    comment: '//',
  });
  mod.modResults.contents = merged.contents;
  return mod;
}

/** Runs Swift at the end of the app delegate's didFinishLaunching. */
function withIosLaunchCode(config, tag, swift) {
  const anchor = /return super\.application\(application, didFinishLaunchingWithOptions/;
  return withAppDelegate(config, (mod) => insert(mod, tag, swift, anchor, 0));
}

/** Runs Kotlin in the main activity, just after super.onCreate. */
function withAndroidLaunchCode(config, tag, kotlin) {
  return withMainActivity(config, (mod) => insert(mod, tag, kotlin, /super\.onCreate\(/, 1));
}

module.exports = { withAndroidLaunchCode, withIosLaunchCode };
