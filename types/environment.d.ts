declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_OPEN_METEO_BASE_URL?: string;
    EXPO_PUBLIC_OPEN_METEO_API_KEY?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY?: string;
    APPLE_TEAM_ID?: string;
    KP_ARCHIVE_SOURCE?: string;
    BENCHMARK_SNAPSHOT?: string;
    PATH?: string;
  }
}
