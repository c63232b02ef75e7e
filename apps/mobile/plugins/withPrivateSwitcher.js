const { withAndroidLaunchCode, withIosLaunchCode } = require('./launchCode');

// The cover goes on the window itself, so it lies above modal screens too.
const IOS_COVER = `    let switcherCover = UIView()
    switcherCover.backgroundColor = UIColor(named: "SplashScreenBackground") ?? .systemBackground
    switcherCover.autoresizingMask = [.flexibleWidth, .flexibleHeight]
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.willResignActiveNotification, object: nil, queue: .main
    ) { [weak self] _ in
      guard let window = self?.window else { return }
      switcherCover.frame = window.bounds
      window.addSubview(switcherCover)
    }
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didBecomeActiveNotification, object: nil, queue: .main
    ) { _ in
      switcherCover.removeFromSuperview()
    }`;

// Before Android 13 the only switch is FLAG_SECURE, which also blocks screenshots.
const ANDROID_BLANK = `    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Hides every screen in the app switcher: even Home shows the other person's name. */
module.exports = function withPrivateSwitcher(config) {
  config = withIosLaunchCode(config, 'private-switcher', IOS_COVER);
  return withAndroidLaunchCode(config, 'private-switcher', ANDROID_BLANK);
};
