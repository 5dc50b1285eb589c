// An app built with the iOS 27 SDK must use the UIScene life cycle, and SDK 54's template does not.
const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const editTemplate = require('./editTemplate.cjs');

/** The template makes its window, and starts React Native in it, before any scene exists. */
const START_WITHOUT_SCENE =
  /#if os\(iOS\) \|\| os\(tvOS\)\s+window = UIWindow\(frame: UIScreen\.main\.bounds\)\s+factory\.startReactNative\(\s+withModuleName: "main",\s+in: window,\s+launchOptions: launchOptions\)\s+#endif\n+/;
const KEPT_FACTORY = /var reactNativeFactory: RCTReactNativeFactory\?/;

const SCENE_DELEGATE = `
class SceneDelegate: UIResponder, UIWindowSceneDelegate {
  var window: UIWindow?

  func scene(_ scene: UIScene, willConnectTo session: UISceneSession, options connectionOptions: UIScene.ConnectionOptions) {
    guard let windowScene = scene as? UIWindowScene, let app = UIApplication.shared.delegate as? AppDelegate else { return }
    // A link that starts the app arrives here. expo-linking must have it before JavaScript asks.
    self.scene(scene, openURLContexts: connectionOptions.urlContexts)

    // The system may drop the scene of an app in the background, and connect a new one later.
    if app.window == nil {
      app.window = UIWindow(windowScene: windowScene)
      app.reactNativeFactory?.startReactNative(withModuleName: "main", in: app.window, launchOptions: nil)
    }
    window = app.window
    window?.windowScene = windowScene
    window?.makeKeyAndVisible()
  }

  func scene(_ scene: UIScene, openURLContexts URLContexts: Set<UIOpenURLContext>) {
    guard let app = UIApplication.shared.delegate as? AppDelegate else { return }
    for context in URLContexts {
      // JavaScript gets only the URL's text, so the right to read a lent file is taken up here, until the app ends.
      if context.options.openInPlace { _ = context.url.startAccessingSecurityScopedResource() }
      _ = app.application(UIApplication.shared, open: context.url, options: [:])
    }
  }
}
`;

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: 'Main', UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ],
  },
};

/** The class shares the app delegate's file, so that the Xcode project needs no new entry. */
function addSceneDelegate(/** @type {string} */ swift) {
  if (swift.includes(SCENE_DELEGATE)) return swift;
  const place = { plugin: 'withSceneLifeCycle', file: 'AppDelegate.swift' };
  editTemplate(swift, { ...place, pattern: KEPT_FACTORY, replacement: '$&' });
  return editTemplate(swift, { ...place, pattern: START_WITHOUT_SCENE, replacement: '' }) + SCENE_DELEGATE;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withSceneLifeCycle(config) {
  const withManifest = withInfoPlist(config, (plist) => {
    plist.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return plist;
  });
  return withAppDelegate(withManifest, (delegate) => {
    delegate.modResults.contents = addSceneDelegate(delegate.modResults.contents);
    return delegate;
  });
};
