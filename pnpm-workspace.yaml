packages:
  - apps/*
  - packages/*

nodeLinker: hoisted

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
patchedDependencies:
  expo-speech-recognition: patches/expo-speech-recognition.patch
  '@shopify/react-native-skia': patches/@shopify__react-native-skia.patch
