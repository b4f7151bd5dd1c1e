@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* react-native-web marks each outermost text like this. */
.large-text [dir='auto']:not(.banner, input, textarea) {
  zoom: min(var(--font-scale), attr(data-max-scale type(<number>), 2));
}

.large-text :is(input, textarea) {
  font-size: calc(16px * var(--font-scale));
}
