# Applies the gain, pitch and duration tiers in the directory to source.wav by overlap-add.
form Arguments
    sentence directory
endform

# Overlap-add cuts voiceless sound at random intervals. A constant seed makes the output reproducible.
random_initializeWithSeedUnsafelyButPredictably (1)

source = Read from file: directory$ + "/source.wav"
pulses = Read from file: directory$ + "/source.PointProcess"
intensityTier = Read from file: directory$ + "/source.IntensityTier"
pitchTier = Read from file: directory$ + "/source.PitchTier"
durationTier = Read from file: directory$ + "/source.DurationTier"

selectObject: source, intensityTier
scaledSource = Multiply: "no"
manipulation = To Manipulation: 0.05, 75, 300
selectObject: manipulation, pulses
Replace pulses
selectObject: manipulation, pitchTier
Replace pitch tier
selectObject: manipulation, durationTier
Replace duration tier
selectObject: manipulation
Get resynthesis (overlap-add)
Save as WAV file: directory$ + "/output.wav"
