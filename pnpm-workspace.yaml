packages:
  - apps/*
  - packages/*

nodeLinker: hoisted

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
patchedDependencies:
  expo-speech-recognition: patches/expo-speech-recognition.patch
