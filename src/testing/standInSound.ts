// Enough of expo-av for a screen to load its player. The player's own tests use a far stricter one.
class Sound {
  private status = { isLoaded: false, isPlaying: false, isBuffering: false, positionMillis: 0, durationMillis: 30_000 };

  setOnPlaybackStatusUpdate() {}

  async loadAsync() {
    this.status.isLoaded = true;
  }

  async unloadAsync() {
    this.status.isLoaded = false;
  }

  async getStatusAsync() {
    return { ...this.status };
  }

  async setStatusAsync({ shouldPlay = this.status.isPlaying, positionMillis = this.status.positionMillis }) {
    Object.assign(this.status, { isPlaying: shouldPlay, positionMillis });
  }
}

export const Audio = { Sound, setAudioModeAsync: async () => {} };
export const InterruptionModeIOS = { DoNotMix: 1 };
export const InterruptionModeAndroid = { DoNotMix: 1 };
