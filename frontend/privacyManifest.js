// Apple's privacy manifest. docs/privacy.md says the same in words.
const accessed = (category, ...reasons) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const collected = (type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    'Name',
    'EmailAddress',
    'UserID',
    'PreciseLocation',
    'PhotosorVideos',
    'OtherUserContent',
  ].map(collected),
  // The reasons that our libraries declare. Apple does not read the manifests of static libraries.
  NSPrivacyAccessedAPITypes: [
    accessed('UserDefaults', 'CA92.1'),
    accessed('FileTimestamp', 'C617.1', '0A2A.1', '3B52.1'),
    accessed('DiskSpace', 'E174.1', '85F4.1'),
    accessed('SystemBootTime', '35F9.1'),
  ],
};
