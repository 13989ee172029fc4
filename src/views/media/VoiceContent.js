const VoiceContent = () => null;

export default VoiceContent;
