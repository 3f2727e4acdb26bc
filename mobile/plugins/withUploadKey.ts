import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins'

/** Gradle reads the key at each build, so no password is written into the project. */
const SIGNING = `
android {
    signingConfigs {
        upload {
            if (findProperty('CTC_KEYSTORE')) {
                storeFile file(findProperty('CTC_KEYSTORE'))
                storePassword findProperty('CTC_KEY_PASSWORD')
                keyAlias findProperty('CTC_KEY_ALIAS')
                keyPassword findProperty('CTC_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.upload
}

def missingKeySettings = ['CTC_KEYSTORE', 'CTC_KEY_ALIAS', 'CTC_KEY_PASSWORD'].findAll { !findProperty(it) }
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (missingKeySettings) {
            throw new GradleException("A release needs your own key. Set $missingKeySettings as docs/phones.md says.")
        }
    }
}
`

/** Signs Android releases with the builder's own key. Expo's template signs them with a debug key that is public. */
const withUploadKey: ConfigPlugin = (config) => withAppBuildGradle(config, (gradle) => {
  gradle.modResults.contents = gradle.modResults.contents.replace(SIGNING, '') + SIGNING
  return gradle
})

export default withUploadKey
