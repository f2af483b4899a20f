# Prints one line for each WAV file in the directory: its name, then the time of each glottal pulse.
form Arguments
    sentence directory
endform

files = Create Strings as file list: "files", directory$ + "/*.wav"
fileCount = Get number of strings
for fileIndex to fileCount
    selectObject: files
    fileName$ = Get string: fileIndex
    sound = Read from file: directory$ + "/" + fileName$
    # The speaker's pitch range is 78 to 270 Hz.
    pitch = To Pitch (cc): 0.005, 78, 15, "no", 0.02, 0.4, 0.03, 0.5, 0.14, 270
    selectObject: sound, pitch
    pulses = To PointProcess (cc)
    pulseCount = Get number of points
    line$ = fileName$ - ".wav"
    for pulseIndex to pulseCount
        time = Get time from index: pulseIndex
        line$ = line$ + " " + fixed$(time, 6)
    endfor
    appendInfoLine: line$
    removeObject: sound, pitch, pulses
endfor
