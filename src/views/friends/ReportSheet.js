const ReportSheet = () => null;

export default ReportSheet;
